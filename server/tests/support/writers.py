"""Makes bookings and payments from several threads, retrying as the app and the pages do."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import httpx2
from sqlalchemy import select

from benchmarks.adapters import create_payment_provider
from dev.fake_tables import FakeCharge
from tests.support.owner import read_json
from tests.support.production import ADDRESS, complete_setup, get_future_day, sign_in_by_email
from tests.support.sockets import wait_until
from vanward.billing.plans import grant_plan
from vanward.businesses.models import Business, PayoutsStatus, Plan

THREAD_COUNT = 6
BOOKINGS_PER_DAY = 6


class BusinessWriter:
    def __init__(self, server, database_url, email):
        provider = create_payment_provider(database_url)
        self.database_url = database_url
        self.email = email
        self.owner = sign_in_by_email(server, email)
        self.slug, self.service_id = complete_setup(self.owner)
        read_json(self.owner.post("/payouts/onboarding"))
        business = read_json(self.owner.get("/business"))
        self.account_id = business["payoutAccountId"]
        provider.set_account_status(self.account_id, PayoutsStatus.ENABLED)
        read_json(self.owner.post("/payouts/refresh"))
        with provider.session_factory.begin() as session:
            grant_plan(session, session.get_one(Business, business["id"]), Plan.PRO)

        self.booking_indexes = itertools.count()
        self.job_ids = []
        self.payment_ids = []
        self.failed_attempt_count = 0

    def send_until_answered(self, method, path, body=None):
        """Repeat the request with one Idempotency-Key after a 503 or a lost connection."""
        headers = {"Idempotency-Key": str(uuid4())}

        def send_attempt():
            try:
                response = self.owner.request(method, path, json=body, headers=headers)
                if response.status_code != 503:
                    return response
            except httpx2.TransportError:
                pass
            self.failed_attempt_count += 1
            return None

        return read_json(wait_until(send_attempt))

    def book_and_charge(self):
        index = next(self.booking_indexes)
        day_count, hour_index = divmod(index, BOOKINGS_PER_DAY)
        booking = {
            "serviceId": self.service_id,
            "start": f"{get_future_day(day_count)}T{10 + hour_index}:00Z",
            "name": f"Client {index}",
            "email": f"client{index}.{self.email}",
            "address": ADDRESS,
        }
        job_id = self.send_until_answered("POST", f"/public/{self.slug}/bookings", booking)["id"]
        self.job_ids.append(job_id)
        payment = {"jobId": job_id, "amountCents": 5000, "method": "qr" if index % 2 else "cash"}
        self.payment_ids.append(self.send_until_answered("POST", "/payments", payment)["id"])

    def wait_for_more_payments(self):
        expected_count = len(self.payment_ids) + THREAD_COUNT
        wait_until(lambda: len(self.payment_ids) >= expected_count)

    @contextmanager
    def write_continuously(self):
        """Enter once writes are under way, and exit once more of them have succeeded."""
        stop_event = Event()

        def write_until_stopped():
            while not stop_event.is_set():
                self.book_and_charge()

        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            futures = [executor.submit(write_until_stopped) for _ in range(THREAD_COUNT)]
            try:
                self.wait_for_more_payments()
                yield
                self.wait_for_more_payments()
            finally:
                stop_event.set()
                for future in futures:
                    future.result()

    def list_provider_refs(self):
        # A new provider, because a database crash breaks the connections of the old one.
        with create_payment_provider(self.database_url).session_factory() as session:
            query = select(FakeCharge.ref).filter_by(account_id=self.account_id)
            return session.scalars(query).all()
