from typing import Annotated

from fastapi import Query

from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.clients import editing, history
from vanward.clients.models import Client
from vanward.clients.schemas import (
    ClientCreate,
    ClientJobPage,
    ClientPatch,
    ClientResponse,
    ClientSummary,
)
from vanward.schemas import Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("clients")


@router.get("/clients")
def list_clients(business: CurrentBusiness, session: DatabaseSession) -> ItemList[ClientResponse]:
    rows = session.scalars(select_owned(Client, business).order_by(Client.name, Client.id))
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


@router.get("/clients/{client_id}/summary")
def get_client_summary(
    client_id: Id, business: CurrentBusiness, session: DatabaseSession
) -> ClientSummary:
    client = get_owned(session, Client, business, client_id)
    return history.summarize_client(session, business, client)


@router.get("/clients/{client_id}/jobs")
def list_client_jobs(
    client_id: Id,
    business: CurrentBusiness,
    session: DatabaseSession,
    cursor: Id | None = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> ClientJobPage:
    client = get_owned(session, Client, business, client_id)
    return history.get_job_page(session, business, client, cursor, limit)
