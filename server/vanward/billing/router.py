from contextlib import suppress

from vanward.auth.dependencies import CurrentBusiness
from vanward.billing.gateway import BillingError
from vanward.billing.plans import apply_entitlement, refresh_entitlement
from vanward.billing.schemas import PlanResponse, PurchaseRequest
from vanward.businesses.schemas import BusinessResponse, build_business_response
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import ProviderRoute, create_router

router = create_router("plan", ProviderRoute)


@router.get("/plan")
def get_plan(business: CurrentBusiness, context: Context) -> PlanResponse:
    monthly_price = None
    if billing := context.gateways.billing:
        with suppress(BillingError):
            monthly_price = billing.get_price(business.country)
    return PlanResponse.from_row(business, monthly_price=monthly_price)


@router.post("/plan/purchase")
def purchase_plan(
    body: PurchaseRequest, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    billing = context.gateways.require_billing()
    if not business.is_plan_granted:
        entitlement = billing.purchase(business.owner_user_id, body.purchase_token)
        apply_entitlement(session, context, business, entitlement)
    return build_business_response(business, context)


@router.post("/plan/restore")
def restore_plan(
    body: PurchaseRequest, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    billing = context.gateways.require_billing()
    entitlement = billing.restore(business.owner_user_id, body.purchase_token)
    apply_entitlement(session, context, business, entitlement)
    return build_business_response(business, context)


@router.post("/plan/refresh")
def refresh_plan(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    refresh_entitlement(session, context, business)
    return build_business_response(business, context)
