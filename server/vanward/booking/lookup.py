"""Finds the business behind a booking link."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from vanward.businesses.models import BookingSlug, Business
from vanward.catalog.models import Service
from vanward.errors import ConflictError, ErrorCode, NotFoundError

BUSINESS_QUERY = select(Business).join(BookingSlug).where(BookingSlug.slug == bindparam("slug"))
# One round trip for both rows, since every slot request needs them.
SERVICE_QUERY = BUSINESS_QUERY.add_columns(Service).outerjoin(
    Service,
    (Service.business_id == Business.id) & (Service.id == bindparam("service_id")) & Service.active,
)


def require_accepting_bookings(business: Business) -> None:
    if not business.is_accepting_bookings:
        raise ConflictError(ErrorCode.NOT_ACCEPTING_BOOKINGS, "the business has booking turned off")


def get_business_by_slug(session: Session, slug: str) -> Business:
    """`slug` may be a former link name, in any case."""
    business = session.scalar(BUSINESS_QUERY, {"slug": slug.lower()})
    if business is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"slug={slug} does not exist")
    return business


def get_bookable_service(session: Session, slug: str, service_id: str) -> tuple[Business, Service]:
    parameters = {"slug": slug.lower(), "service_id": service_id}
    row = session.execute(SERVICE_QUERY, parameters).one_or_none()
    business, service = row or (get_business_by_slug(session, slug), None)
    require_accepting_bookings(business)
    if service is None:
        raise NotFoundError(ErrorCode.SERVICE_NOT_FOUND, f"Service id={service_id} is not offered")
    return business, service
