from sqlalchemy import select

from vanward.schemas import ApiModel
from vanward.web.dependencies import DatabaseSession
from vanward.web.routing import create_router

router = create_router("health")


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    session.execute(select(1))
    return HealthResponse(status="ok")
