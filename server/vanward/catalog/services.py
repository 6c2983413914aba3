"""Creates, edits and deletes services. Jobs keep their snapshots of a service's values."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.billing.limits import enforce_service_limit
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import allocate_id, get_owned, select_owned
from vanward.catalog.models import Service
from vanward.catalog.schemas import ServiceCreate, ServicePatch


def create_service(
    session: Session, business: Business, body: ServiceCreate, now: datetime
) -> Service:
    lock_business(session, business.id)
    enforce_service_limit(session, business)
    service = Service(
        **body.model_dump(exclude={"id", "add_ons"}),
        business_id=business.id,
        id=allocate_id(session, Service, business, body.id),
        add_ons=body.add_ons,
        active=True,
        created_at=now,
    )
    session.add(service)
    return service


def update_service(
    session: Session, business: Business, service_id: str, patch: ServicePatch
) -> Service:
    """Apply `patch`. On the free plan, activating a service deactivates the other ones."""
    lock_business(session, business.id)
    service = get_owned(session, Service, business, service_id)
    if patch.active and not business.is_pro:
        for other_service in session.scalars(select_owned(Service, business)):
            other_service.active = False
    for name, value in patch.get_changes().items():
        setattr(service, name, value)
    return service


def delete_service(session: Session, business: Business, service_id: str) -> None:
    lock_business(session, business.id)
    session.delete(get_owned(session, Service, business, service_id))
