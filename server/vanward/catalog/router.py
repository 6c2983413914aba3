from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses.tenancy import select_owned
from vanward.catalog import services
from vanward.catalog.models import Service
from vanward.catalog.schemas import ServiceCreate, ServicePatch, ServiceResponse
from vanward.schemas import Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("services")


@router.get("/services")
def list_services(business: CurrentBusiness, session: DatabaseSession) -> ItemList[ServiceResponse]:
    query = select_owned(Service, business).order_by(Service.created_at, Service.name)
    return ItemList(items=[ServiceResponse.model_validate(row) for row in session.scalars(query)])


@router.post("/services", status_code=201)
def create_service(
    body: ServiceCreate, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> ServiceResponse:
    service = services.create_service(session, business, body, context.clock())
    return ServiceResponse.model_validate(service)


@router.patch("/services/{service_id}")
def update_service(
    service_id: Id, patch: ServicePatch, business: CurrentBusiness, session: DatabaseSession
) -> ServiceResponse:
    service = services.update_service(session, business, service_id, patch)
    return ServiceResponse.model_validate(service)


@router.delete("/services/{service_id}", status_code=204)
def delete_service(service_id: Id, business: CurrentBusiness, session: DatabaseSession) -> None:
    services.delete_service(session, business, service_id)
