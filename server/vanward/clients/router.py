from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.clients import editing
from vanward.clients.models import Client
from vanward.clients.schemas import ClientCreate, ClientPatch, ClientResponse
from vanward.schemas import Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("clients")


@router.get("/clients")
def list_clients(business: CurrentBusiness, session: DatabaseSession) -> ItemList[ClientResponse]:
    rows = session.scalars(select_owned(Client, business).order_by(Client.name))
    return ItemList(items=[ClientResponse.model_validate(row) for row in rows])


@router.post("/clients", status_code=201)
def create_client(
    body: ClientCreate, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> ClientResponse:
    client = editing.create_client(session, business, body, context.clock())
    return ClientResponse.model_validate(client)


@router.get("/clients/{client_id}")
def get_client(
    client_id: Id, business: CurrentBusiness, session: DatabaseSession
) -> ClientResponse:
    return ClientResponse.model_validate(get_owned(session, Client, business, client_id))


@router.patch("/clients/{client_id}")
def update_client(
    client_id: Id, patch: ClientPatch, business: CurrentBusiness, session: DatabaseSession
) -> ClientResponse:
    return ClientResponse.model_validate(editing.update_client(session, business, client_id, patch))


@router.delete("/clients/{client_id}", status_code=204)
def delete_client(
    client_id: Id, business: CurrentBusiness, session: DatabaseSession, confirm: bool = False
) -> None:
    editing.delete_client(session, business, client_id, is_confirmed=confirm)
