from datetime import datetime

from vanward.businesses.models import Plan, PlanStatus
from vanward.schemas import ApiModel, LongText


class PurchaseRequest(ApiModel):
    purchase_token: LongText | None = None


class PriceResponse(ApiModel):
    amount_cents: int
    currency: str


class PlanResponse(ApiModel):
    plan: Plan
    plan_status: PlanStatus
    is_pro: bool
    # The operator granted the plan, so it is not billed.
    is_plan_granted: bool
    plan_renews_at: datetime | None
    # Null when the server has no billing adapter, or the store does not answer.
    monthly_price: PriceResponse | None
