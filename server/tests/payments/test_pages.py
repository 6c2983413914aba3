import pytest

from tests.support.owner import read_json
from tests.support.payments import (
    confirm_payment,
    create_paid_payment,
    create_payment,
    get_payment,
    list_provider_charges,
    post_action,
    refund_payment,
)
from vanward.payments.reconciliation import poll_charges


def pay_with_card(api, payment, card_number, **tip_form):
    checkout = api.post(payment["url"], data=tip_form)
    return api.post(checkout.url, data={"card_number": card_number})


def test_acceptance_9_a_link_older_than_24_hours_is_shown_as_expired(api, clock, owner):
    payment = create_payment(owner, method="link")
    clock.advance(hours=24, seconds=1)

    assert "This link has expired" in api.get(payment["url"]).text
    assert "This link has expired" in api.post(payment["url"]).text


def test_opening_a_link_changes_nothing(api, owner):
    payment = create_payment(owner)
    before = read_json(owner.get("/sync"))

    assert "$50.00" in api.get(payment["url"]).text
    assert read_json(owner.get("/sync")) == before


def test_an_unknown_link_is_not_found(api):
    assert api.get("/p/unknown").status_code == 404


@pytest.mark.parametrize(
    ("form", "expected_cents"),
    [({"tip": "15"}, 750), ({"tip": "other", "custom_tip": "4,50"}, 450)],
)
def test_the_client_can_add_a_tip(api, owner, provider, form, expected_cents):
    payment = create_payment(owner)

    pay_with_card(api, payment, "4242424242424242", **form)

    paid = get_payment(owner, payment)
    assert (paid["status"], paid["tipCents"]) == ("succeeded", expected_cents)
    assert provider.get_status(paid["providerRef"]).total_cents == 5000 + expected_cents


def test_the_client_cannot_change_a_tip_that_the_owner_set(api, owner):
    payment = create_payment(owner, tipCents=1000)
    pay_with_card(api, payment, "4242424242424242", tip="0")
    assert get_payment(owner, payment)["totalCents"] == 6000


def test_changing_the_tip_leaves_one_payable_charge(api, owner):
    payment = create_payment(owner)

    for tip in ("10", "20", "10"):
        api.post(payment["url"], data={"tip": tip})

    charges = list_provider_charges(owner)
    assert [charge.total_cents for charge in charges if charge.state == "pending"] == [5500]


def test_a_tip_chosen_after_an_unreported_payment_does_not_charge_again(api, owner):
    payment = confirm_payment(owner, create_payment(owner), notify=False)

    page = api.post(payment["url"], data={"tip": "20"})

    assert "Receipt 0001" in page.text
    assert get_payment(owner, payment)["totalCents"] == 5000


@pytest.mark.parametrize(
    ("custom_tip", "message"), [("five", "as an amount"), ("9999", "at most $9,950.00")]
)
def test_an_invalid_tip_is_explained_and_kept(api, owner, custom_tip, message):
    page = api.post(create_payment(owner)["url"], data={"tip": "other", "custom_tip": custom_tip})

    assert page.status_code == 422
    assert message in page.text
    assert f'value="{custom_tip}"' in page.text


def test_another_card_can_pay_after_a_decline(api, owner):
    payment = create_payment(owner)
    pay_with_card(api, payment, "4000000000000002")
    assert "Your card was declined" in api.get(payment["url"]).text

    assert "Receipt 0001" in pay_with_card(api, payment, "4242424242424242").text


def test_a_card_that_confirms_late_shows_progress_and_then_the_receipt(api, context, clock, owner):
    payment = create_payment(owner)
    assert "Confirming your payment" in pay_with_card(api, payment, "4000000000000077").text

    clock.advance(seconds=15)
    poll_charges(context)

    assert "Receipt 0001" in api.get(payment["url"]).text


def test_a_provider_outage_offers_the_form_again(api, owner, provider):
    payment = create_payment(owner)
    provider.is_available = False

    page = api.post(payment["url"])

    assert page.status_code == 503
    assert "reach the card processor" in page.text


def test_a_link_is_paused_while_payouts_are_not_enabled(api, owner):
    payment = create_payment(owner)
    owner.put("/dev/payouts", json={"status": "failed"})
    assert "Card payments are paused" in api.post(payment["url"]).text


def test_the_receipt_has_the_footer_only_on_pro(api, owner):
    owner.update_business(receiptFooter="See you in four weeks")
    url = create_paid_payment(owner)["url"]
    assert "See you in four weeks" in api.get(url).text

    owner.set_plan("free")

    assert "See you in four weeks" not in api.get(url).text


def test_the_receipt_lists_tax_and_refunds(api, owner):
    owner.update_business(taxRatePercent=8.25)
    payment = refund_payment(owner, create_paid_payment(owner, amountCents=14067), 2000)

    page = api.get(payment["url"]).text

    for expected in ("$129.95", "Tax (8.25%)", "$10.72", "-$20.00", "$120.67"):
        assert expected in page


def test_the_page_of_a_cash_payment_says_how_it_was_paid(api, owner):
    assert "<dd>Cash</dd>" in api.get(create_payment(owner, method="cash")["url"]).text


def test_the_page_of_an_undone_payment_is_no_receipt(api, owner):
    payment = create_payment(owner, method="cash")
    post_action(owner, payment, "undo")
    assert "This receipt was canceled" in api.get(payment["url"]).text


def test_a_description_stays_text(api, owner):
    payment = create_payment(owner, description="<b>Wax</b>")
    assert "&lt;b&gt;Wax&lt;/b&gt;" in api.get(payment["url"]).text


def test_the_page_follows_the_language_of_the_browser(api, owner):
    page = api.get(create_payment(owner)["url"], headers={"Accept-Language": "es-MX"})
    assert "Monto a pagar" in page.text
