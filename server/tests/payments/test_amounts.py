from decimal import Decimal

import pytest
from babel import Locale
from hypothesis import given
from hypothesis import strategies as st

from tests.support.payments import create_payment
from vanward.errors import InvalidInputError
from vanward.jobs.models import Job
from vanward.money import TaxMode
from vanward.payments.amounts import get_total_limits, itemize_job
from vanward.payments.models import Payment
from vanward.payments.tips import calculate_tip, parse_amount


@pytest.mark.parametrize(("currency", "expected"), [("USD", (50, 1_000_000)), ("JPY", (1, 10_000))])
def test_the_range_of_a_charge_follows_the_currency(currency, expected):
    assert get_total_limits(currency) == expected


def test_a_tip_rounds_half_up():
    assert calculate_tip(12990, 15) == 1949


@pytest.mark.parametrize(
    ("text", "locale", "expected_cents"),
    [
        ("89,50", "de_DE", 8950),
        ("89.50", "de_DE", 8950),
        ("1.250,00", "de_DE", 125000),
        ("1,250.00", "en_US", 125000),
        ("129.95", "en_US", 12995),
        ("64.35", "en_US", 6435),
        (" $ 5,5 ", "en_US", 550),
        ("", "en_US", 0),
    ],
)
def test_an_amount_is_read_as_people_type_it(text, locale, expected_cents):
    assert parse_amount(text, "USD", Locale.parse(locale)) == expected_cents


@pytest.mark.parametrize(
    ("text", "currency"), [("80.5", "JPY"), ("-5", "USD"), ("5.005", "USD"), ("15%", "USD")]
)
def test_text_that_is_no_amount_in_the_currency_is_refused(text, currency):
    with pytest.raises(InvalidInputError):
        parse_amount(text, currency, Locale.parse("en_US"))


def test_a_charge_lists_the_service_its_add_ons_and_added_tax(owner):
    owner.update_business(taxRatePercent=8.25)
    add_on = {"id": "suv", "name": "SUV", "priceCents": 3000, "durationMin": 20}
    service = owner.create_service(priceCents=9995, addOns=[add_on])
    job = owner.create_job(serviceId=service["id"], addOnIds=["suv"])

    payment = create_payment(owner, job)

    assert payment["lineItems"] == [
        {"name": "Full detail", "amountCents": 9995},
        {"name": "SUV", "amountCents": 3000},
    ]
    assert (payment["taxCents"], payment["totalCents"]) == (1072, 14067)


def test_included_tax_does_not_change_the_total(owner):
    owner.update_business(taxRatePercent=22, taxMode="included")

    payment = create_payment(owner, amountCents=12200, description="Wax")

    assert payment["lineItems"] == [{"name": "Wax", "amountCents": 12200}]
    assert (payment["taxCents"], payment["totalCents"]) == (2200, 12200)


@given(
    price_cents=st.integers(1000, 500_000),
    rate=st.decimals(0, 30, places=3),
    mode=st.sampled_from(TaxMode),
    first_percent=st.integers(10, 90),
)
def test_instalments_add_up_to_the_price_and_tax_of_the_job(price_cents, rate, mode, first_percent):
    tax = {"tax_rate_percent": Decimal(rate), "tax_mode": mode}
    job = Job(service_name="Wash", add_ons=(), price_cents=price_cents, **tax)
    first = Payment(amount_cents=job.total_cents * first_percent // 100, **tax)
    last = Payment(amount_cents=job.total_cents - first.amount_cents, **tax)

    itemize_job(first, job, [])
    itemize_job(last, job, [first])

    assert first.tax_cents + last.tax_cents == job.tax_cents
    assert sum(item.amount_cents for item in first.line_items + last.line_items) == price_cents
