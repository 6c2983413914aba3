"""A client's jobs and payments, including those older than the app's cache."""

from sqlalchemy import func, tuple_
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.clients.models import Client
from vanward.clients.schemas import ClientJobPage, ClientSummary
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.schemas import JobResponse
from vanward.payments.models import Payment, PaymentStatus


def summarize_client(session: Session, business: Business, client: Client) -> ClientSummary:
    job_count_query = (
        select_owned(Job, business)
        .with_only_columns(func.count())
        .where(Job.client_id == client.id, Job.status != JobStatus.CANCELED)
    )
    net_cents = Payment.amount_cents + Payment.tip_cents - Payment.refunded_cents
    total_paid_query = (
        select_owned(Payment, business)
        .with_only_columns(func.coalesce(func.sum(net_cents), 0))
        .where(Payment.client_id == client.id, Payment.status == PaymentStatus.SUCCEEDED)
    )
    return ClientSummary(
        job_count=session.scalars(job_count_query).one(),
        total_paid_cents=session.scalars(total_paid_query).one(),
    )


def get_job_page(
    session: Session, business: Business, client: Client, cursor: str | None, limit: int
) -> ClientJobPage:
    """Return the latest jobs that precede the job whose id is `cursor`."""
    query = select_owned(Job, business).where(Job.client_id == client.id)
    if cursor:
        last_job = get_owned(session, Job, business, cursor)
        query = query.where(tuple_(Job.start, Job.id) < (last_job.start, last_job.id))
    jobs = session.scalars(query.order_by(Job.start.desc(), Job.id.desc()).limit(limit + 1)).all()
    return ClientJobPage(
        items=[JobResponse.model_validate(job) for job in jobs[:limit]],
        next_cursor=jobs[limit - 1].id if len(jobs) > limit else None,
    )
