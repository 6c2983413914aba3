"""Fills a demo business's empty days with jobs, and pays the ones that are over."""

from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy.orm import Session

from dev.demo.profiles import DemoProfile
from dev.payment_setup import record_past_payment
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.catalog.models import Service
from vanward.clients.models import Client
from vanward.context import AppContext
from vanward.jobs.creation import build_job
from vanward.jobs.models import Job, JobSource, JobStatus
from vanward.jobs.schedule_change import build_stop, create_travel_times, plan_schedule_change
from vanward.jobs.schedule_queries import get_base_point, list_jobs
from vanward.payments.models import PaymentMethod
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import list_days
from vanward.scheduling.working_hours import list_windows

QUARTER_HOUR = 15 * MINUTE
GAP_MINUTES = (45, 45, 60, 90)
# Minutes from now, most important first. The first four that fall within today are used.
TODAY_OFFSETS = (45, -180, 225, 405, -360, 585, -540, -720)
TODAY_JOB_COUNT = 4
TIP_PERCENTS = (0, 0, 10, 15)
UNPAID_DAY_OFFSETS = (-2, -5)


class DemoCalendar:
    def __init__(
        self,
        session: Session,
        context: AppContext,
        business: Business,
        profile: DemoProfile,
        generator: Random,
    ) -> None:
        self.session = session
        self.context = context
        self.business = business
        self.profile = profile
        self.generator = generator
        self.now = context.clock()
        self.today = self.now.astimezone(business.zone).date()
        services = select_owned(Service, business).where(Service.active).order_by(Service.name)
        self.services = session.scalars(services).all()
        clients = select_owned(Client, business).where(Client.address.is_not(None))
        self.clients = session.scalars(clients.order_by(Client.name)).all()

    def fill_days(self, first_day: date, last_day: date) -> None:
        zone = self.business.zone
        existing_jobs = list_jobs(self.session, self.business, first_day, last_day)
        used_days = {job.start.astimezone(zone).date() for job in existing_jobs}
        days = [day for day in list_days(first_day, last_day) if day not in used_days]
        if self.services and len(self.clients) >= TODAY_JOB_COUNT:
            self.save_jobs([job for day in days for job in self.build_day(day)])

    def build_day(self, day: date) -> list[Job]:
        clients = self.generator.sample(self.clients, TODAY_JOB_COUNT)
        if day == self.today and self.business.is_pro:
            return list(map(self.build_job, clients, self.list_starts_around_now()))

        jobs = []
        for start, window_end in list_windows(self.business.availability, day, self.business.zone):
            start += self.generator.randrange(6) * QUARTER_HOUR
            for client in clients[: self.generator.choice(self.profile.daily_job_counts)]:
                job = self.build_job(client, start)
                if job.end <= window_end:
                    jobs.append(job)
                    start = round_up(job.end + self.generator.choice(GAP_MINUTES) * MINUTE)
        return jobs

    def list_starts_around_now(self) -> list[datetime]:
        starts = [round_up(self.now + offset * MINUTE) for offset in TODAY_OFFSETS]
        zone = self.business.zone
        starts_today = [start for start in starts if start.astimezone(zone).date() == self.today]
        return sorted(starts_today[:TODAY_JOB_COUNT])

    def build_job(self, client: Client, start: datetime) -> Job:
        assert client.address is not None
        service = self.generator.choice(self.services)
        add_ons = service.add_ons[:1] if self.generator.random() < 0.2 else ()
        job = build_job(self.business, service, add_ons, client.address, start, self.now)
        job.client_id, job.client_name = client.id, client.name
        is_booked_online = self.business.is_pro and self.generator.random() < 0.3
        job.source = JobSource.BOOKING if is_booked_online else JobSource.OWNER
        has_notes = self.generator.random() < 0.5
        job.notes = self.generator.choice(self.profile.job_notes) if has_notes else ""
        return job

    def save_jobs(self, jobs: list[Job]) -> None:
        if not jobs:
            return
        lock_business(self.session, self.business.id)
        travel = create_travel_times(self.context, self.business)
        stops = list(map(build_stop, jobs))
        change = plan_schedule_change(self.session, self.business, travel, added=stops)
        self.session.add_all(jobs)
        change.store_drives(self.session, self.business, jobs)

        base = get_base_point(self.business)
        past_jobs = [job for job in jobs if job.end < self.now]
        travel.load_legs((job.address.point, base) for job in past_jobs)
        for job in past_jobs:
            job.status, job.started_at = JobStatus.COMPLETED, job.start
            job.return_distance_meters = round(
                travel.get_leg(job.address.point, base).distance_meters
            )
        self.session.flush()
        unpaid_jobs = [self.find_last_job(past_jobs, offset) for offset in UNPAID_DAY_OFFSETS]
        for job in past_jobs:
            if job not in unpaid_jobs:
                self.record_payment(job)

    def find_last_job(self, jobs: list[Job], day_offset: int) -> Job | None:
        limit = self.now + timedelta(days=day_offset)
        return next((job for job in reversed(jobs) if job.start < limit), None)

    def record_payment(self, job: Job) -> None:
        methods = [PaymentMethod.CASH]
        if self.business.payouts_enabled:
            methods += [PaymentMethod.QR, PaymentMethod.QR, PaymentMethod.LINK]
        tip_cents = job.total_cents * self.generator.choice(TIP_PERCENTS) // 100
        method = self.generator.choice(methods)
        record_past_payment(
            self.session, self.context, self.business, job, method, job.end, tip_cents
        )


def round_up(instant: datetime) -> datetime:
    """Return the next quarter of an hour at or after `instant`."""
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    return instant + (hour_start - instant) % QUARTER_HOUR
