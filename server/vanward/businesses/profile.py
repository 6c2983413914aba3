"""Edits of the business profile, and the progress of setup."""

from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from vanward.billing.limits import require_pro_plan
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business, SetupState
from vanward.businesses.schemas import BusinessPatch
from vanward.businesses.slugs import assign_default_slug, change_slug
from vanward.contacts import normalize_phone
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.schedule_change import create_travel_times
from vanward.jobs.travel_refresh import route_upcoming_jobs, store_upcoming_drives


def update_business(
    session: Session, context: AppContext, business: Business, patch: BusinessPatch
) -> None:
    changes = patch.get_changes()
    if patch.base_address and (region := context.regions.find_region(patch.base_address.point)):
        changes["country"] = region.country
    if "public_phone_e164" in changes:
        phone, country = patch.public_phone_e164, changes.get("country", business.country)
        changes["public_phone_e164"] = normalize_phone(phone, country) if phone else None
    travel = create_travel_times(context, business)
    changes_drives = bool(patch.base_address or patch.timezone)
    if changes_drives and (base_address := patch.base_address or business.base_address):
        zone = ZoneInfo(patch.timezone or business.timezone)
        route_upcoming_jobs(session, business, travel, base_address.point, zone, context.clock())
    lock_business(session, business.id)

    if patch.booking_enabled or "slug" in changes:
        require_pro_plan(business, feature="booking")
    if patch.receipt_footer:
        require_pro_plan(business, feature="branding")
    if business.is_currency_locked and patch.currency not in (None, business.currency):
        raise ConflictError(ErrorCode.CURRENCY_LOCKED, "currency is locked by the first payment")

    if "slug" in changes:
        change_slug(session, business, changes.pop("slug"))
    for name, value in changes.items():
        setattr(business, name, value)
    advance_setup(business)
    if changes_drives:
        store_upcoming_drives(session, business, travel, context.clock())


def advance_setup(business: Business) -> None:
    if business.setup_state is SetupState.NEW and business.name and business.owner_name:
        business.setup_state = SetupState.PROFILE
    if business.setup_state is SetupState.PROFILE and business.base_address:
        business.setup_state = SetupState.LOCATION


def complete_setup(session: Session, business: Business) -> None:
    lock_business(session, business.id)
    if business.setup_state in (SetupState.NEW, SetupState.PROFILE):
        raise ConflictError(
            ErrorCode.SETUP_INCOMPLETE, "name, ownerName and baseAddress must be set first"
        )
    if business.slug is None:
        assign_default_slug(session, business)
    business.setup_state = SetupState.COMPLETE
