"""Changes a business's plan. A downgrade deletes nothing, and an upgrade reverses it."""

import logging
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vanward.billing.gateway import BillingError, Entitlement
from vanward.billing.limits import FREE_SERVICE_COUNT
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business, Plan, PlanStatus
from vanward.businesses.tenancy import select_owned
from vanward.catalog.models import Service
from vanward.context import AppContext
from vanward.jobs.models import Job, JobStatus

ENTITLEMENT_POLL_INTERVAL = timedelta(hours=6)

logger = logging.getLogger(__name__)


def change_plan(session: Session, business: Business, entitlement: Entitlement) -> None:
    lock_business(session, business.id)
    was_pro = business.is_pro
    business.plan = get_effective_plan(entitlement)
    business.plan_status = entitlement.status
    business.plan_renews_at = entitlement.renews_at
    if was_pro and not business.is_pro:
        suspend_extra_services(session, business)
    elif business.is_pro and not was_pro:
        restore_services(session, business)


def get_effective_plan(entitlement: Entitlement) -> Plan:
    return Plan.FREE if entitlement.status is PlanStatus.CANCELED else entitlement.plan


def suspend_extra_services(session: Session, business: Business) -> None:
    job_count = (
        select_owned(Job, business)
        .with_only_columns(func.count())
        .where(Job.service_id == Service.id, Job.status != JobStatus.CANCELED)
        .scalar_subquery()
    )
    services = session.scalars(
        select_owned(Service, business)
        .where(Service.active)
        .order_by(job_count.desc(), Service.created_at, Service.id)
    ).all()
    business.service_ids_to_restore = tuple(service.id for service in services)
    for service in services[FREE_SERVICE_COUNT:]:
        service.active = False


def restore_services(session: Session, business: Business) -> None:
    query = select_owned(Service, business).where(Service.id.in_(business.service_ids_to_restore))
    for service in session.scalars(query):
        service.active = True
    business.service_ids_to_restore = ()


def grant_plan(session: Session, business: Business, plan: Plan) -> None:
    """Set the plan as the operator. The store cannot take a granted pro plan away."""
    change_plan(session, business, Entitlement(plan))
    business.is_plan_granted = plan is Plan.PRO


def apply_entitlement(
    session: Session, context: AppContext, business: Business, entitlement: Entitlement
) -> None:
    current = (business.plan, business.plan_status, business.plan_renews_at)
    reported = (get_effective_plan(entitlement), entitlement.status, entitlement.renews_at)
    if business.is_plan_granted or current == reported:
        return
    change_plan(session, business, entitlement)
    next_poll_at = context.clock() + ENTITLEMENT_POLL_INTERVAL
    business.next_entitlement_poll_at = next_poll_at if business.is_pro else None


def refresh_entitlement(session: Session, context: AppContext, business: Business) -> None:
    if billing := context.gateways.billing:
        entitlement = billing.get_entitlement(business.owner_user_id)
        apply_entitlement(session, context, business, entitlement)


def poll_entitlements(context: AppContext) -> None:
    """Find the subscriptions that renewed, fell past due or ended in the store."""
    now = context.clock()
    query = (
        select(Business)
        .where(Business.next_entitlement_poll_at <= now)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    with context.session_factory() as session:
        while business := session.scalar(query):
            business.next_entitlement_poll_at = now + ENTITLEMENT_POLL_INTERVAL
            session.commit()
            try:
                refresh_entitlement(session, context, business)
            except BillingError as error:
                logger.warning("Polling the plan of business %s failed: %s", business.id, error)
            session.commit()
