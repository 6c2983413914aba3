from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import allocate_id, get_owned, select_owned
from vanward.clients.models import Client
from vanward.clients.schemas import ClientCreate, ClientPatch
from vanward.contacts import normalize_email, normalize_phone
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.models import Job
from vanward.payments.models import Payment

OLDEST_CLIENT_QUERY = (
    select(Client)
    .where(Client.business_id == bindparam("business_id"))
    .order_by(Client.created_at, Client.id)
    .limit(1)
)
PHONE_QUERY = OLDEST_CLIENT_QUERY.where(Client.phone_e164 == bindparam("contact"))
EMAIL_QUERY = OLDEST_CLIENT_QUERY.where(Client.email == bindparam("contact"))


def create_client(
    session: Session, business: Business, body: ClientCreate, now: datetime
) -> Client:
    phone = normalize_phone(body.phone_e164, business.country) if body.phone_e164 else None
    email = normalize_email(body.email) if body.email else None

    lock_business(session, business.id)
    client_id = allocate_id(session, Client, business, body.id)
    if not body.allow_duplicate:
        require_unused_contact(session, business, phone, email)
    client = Client(
        business_id=business.id,
        id=client_id,
        name=body.name,
        phone_e164=phone,
        email=email,
        address=body.address,
        notes=body.notes,
        created_at=now,
    )
    session.add(client)
    return client


def update_client(
    session: Session, business: Business, client_id: str, patch: ClientPatch
) -> Client:
    changes = patch.get_changes()
    changes.pop("allow_duplicate", None)
    if "phone_e164" in changes:
        phone = patch.phone_e164
        changes["phone_e164"] = normalize_phone(phone, business.country) if phone else None
    if "email" in changes:
        changes["email"] = normalize_email(patch.email) if patch.email else None

    lock_business(session, business.id)
    client = get_owned(session, Client, business, client_id)
    if not patch.allow_duplicate:
        new_values = {
            name: value for name, value in changes.items() if value != getattr(client, name)
        }
        require_unused_contact(
            session, business, new_values.get("phone_e164"), new_values.get("email")
        )
    if patch.name and patch.name != client.name:
        for job in list_client_jobs(session, business, client):
            if job.contact is None:
                job.client_name = patch.name
    for name, value in changes.items():
        setattr(client, name, value)
    return client


def delete_client(session: Session, business: Business, client_id: str, is_confirmed: bool) -> None:
    """Delete the client. Their jobs and payments remain, with a snapshot of the name."""
    lock_business(session, business.id)
    client = get_owned(session, Client, business, client_id)
    jobs = list_client_jobs(session, business, client)
    if jobs and not is_confirmed:
        raise ConflictError(
            ErrorCode.CLIENT_HAS_JOBS,
            f"client has {len(jobs)} jobs; deleting requires confirm=true",
            job_count=len(jobs),
        )

    for job in jobs:
        job.client_id = None
        job.contact = None
    payment_query = select_owned(Payment, business).where(Payment.client_id == client.id)
    for payment in session.scalars(payment_query):
        payment.client_id = None
    session.flush()
    session.delete(client)


def find_client_by_contact(
    session: Session, business: Business, phone: str | None, email: str | None
) -> Client | None:
    """Return the oldest client with the normalised `phone`, or else with the normalised `email`."""
    for query, contact in ((PHONE_QUERY, phone), (EMAIL_QUERY, email)):
        parameters = {"business_id": business.id, "contact": contact}
        if contact and (client := session.scalar(query, parameters)):
            return client
    return None


def require_unused_contact(
    session: Session, business: Business, phone: str | None, email: str | None
) -> None:
    if client := find_client_by_contact(session, business, phone, email):
        field = "phoneE164" if phone and client.phone_e164 == phone else "email"
        raise ConflictError(
            ErrorCode.DUPLICATE_CLIENT,
            f"Client id={client.id} has the same {field}; saving requires allowDuplicate=true",
            field=field,
            client_id=client.id,
            client_name=client.name,
        )


def list_client_jobs(session: Session, business: Business, client: Client) -> list[Job]:
    return list(session.scalars(select_owned(Job, business).where(Job.client_id == client.id)))
