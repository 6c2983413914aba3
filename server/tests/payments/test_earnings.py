from tests.support.owner import create_owner, read_json
from tests.support.payments import (
    create_paid_payment,
    create_payment,
    list_earnings,
    post_action,
    refund_payment,
)
from tests.support.stand_ins import MONDAY, parse_local_time

TUESDAY = "2027-06-08"


def list_totals(owner, first_day, last_day=None):
    return [day["totalCents"] for day in list_earnings(owner, first_day, last_day)]


def list_payment_ids(owner, **params):
    return [item["id"] for item in read_json(owner.get("/payments", params=params))["items"]]


def test_acceptance_12_today_equals_the_sum_of_its_three_payments(owner):
    create_paid_payment(owner, amountCents=13200)
    create_paid_payment(owner, amountCents=18000, tipCents=2700)
    create_payment(owner, amountCents=6900, method="cash")

    assert list_earnings(owner, MONDAY) == [
        {
            "date": MONDAY,
            "totalCents": 40800,
            "tipCents": 2700,
            "refundedCents": 0,
            "paymentCount": 3,
        }
    ]


def test_pending_undone_and_other_businesses_payments_do_not_count(app, owner):
    create_payment(owner)
    post_action(owner, create_payment(owner, method="cash"), "undo")
    create_payment(create_owner(app), method="cash")

    assert list_totals(owner, MONDAY) == [0]


def test_days_end_at_local_midnight_across_a_clock_change(clock, owner):
    for day, time, cents in [("13", "23:59", 100), ("14", "23:59", 200), ("15", "00:00", 400)]:
        clock.set_time(parse_local_time(time, f"2027-03-{day}"))
        create_payment(owner, method="cash", amountCents=cents)

    assert list_totals(owner, "2027-03-12", "2027-03-15") == [0, 100, 200, 400]


def test_each_refund_counts_on_its_own_day(clock, owner):
    payment = create_paid_payment(owner, amountCents=5000)
    refund_payment(owner, payment, 500)
    clock.advance(days=1)
    refund_payment(owner, payment, 2000)

    assert list_totals(owner, MONDAY) + list_totals(owner, TUESDAY) == [4500, -2000]


def test_pages_list_every_payment_once_newest_first(clock, owner):
    for payment_id in "abc":
        create_payment(owner, id=payment_id, method="cash")
    clock.advance(minutes=1)
    create_payment(owner, id="0", method="cash")

    first_page = read_json(owner.get("/payments", params={"limit": 2}))
    last_page = read_json(owner.get("/payments", params={"cursor": first_page["nextCursor"]}))

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == list("0cba")
    assert last_page["nextCursor"] is None


def test_a_payment_is_listed_on_the_day_when_it_was_paid(clock, owner):
    payment = create_payment(owner)
    clock.advance(hours=20)
    owner.post(f"/dev/payments/{payment['id']}/confirm")

    assert list_payment_ids(owner, **{"from": MONDAY, "to": MONDAY}) == []
    assert list_payment_ids(owner, **{"from": TUESDAY, "to": TUESDAY}) == [payment["id"]]


def test_payments_can_be_listed_by_client(owner):
    client = owner.create_client()
    payment = create_payment(owner, clientId=client["id"])
    create_payment(owner)

    assert list_payment_ids(owner, clientId=client["id"]) == [payment["id"]]
