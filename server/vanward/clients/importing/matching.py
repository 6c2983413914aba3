"""Finds the client that an imported row describes."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clients.importing.candidates import Candidate
from vanward.clients.models import Client


@dataclass
class KnownClient:
    """The values that matching compares. Loading these is much faster than loading a Client."""

    # None for a client that the file adds.
    id: str | None
    name: str
    phone_e164: str | None = None
    email: str | None = None
    address_text: str | None = None
    notes: str = ""
    # What the import writes, by Client attribute.
    changes: dict[str, object] = field(default_factory=dict)

    def fill_blank_fields(self, candidate: Candidate) -> None:
        if candidate.phone_e164 and not self.phone_e164:
            self.phone_e164 = self.changes["phone_e164"] = candidate.phone_e164
        if candidate.email and not self.email:
            self.email = self.changes["email"] = candidate.email
        if candidate.address and not self.address_text:
            self.address_text = candidate.address.text
            self.changes["address"] = candidate.address
        if candidate.notes and not self.notes:
            self.notes = self.changes["notes"] = candidate.notes


def load_known_clients(session: Session, business: Business) -> list[KnownClient]:
    query = select_owned(Client, business).with_only_columns(
        Client.id,
        Client.name,
        Client.phone_e164,
        Client.email,
        Client.address["text"].astext,
        Client.notes,
    )
    return [KnownClient(*row) for row in session.execute(query.order_by(Client.created_at)).all()]


class ClientIndex:
    """The stored clients and those added so far, by phone, e-mail address and name."""

    def __init__(self, clients: Iterable[KnownClient]) -> None:
        self.clients: list[KnownClient] = []
        self.clients_by_contact: defaultdict[str, list[KnownClient]] = defaultdict(list)
        self.clients_by_name: defaultdict[str, list[KnownClient]] = defaultdict(list)
        for client in clients:
            self.add_client(client)

    def add_client(self, client: KnownClient) -> None:
        self.clients.append(client)
        self.clients_by_name[client.name.casefold()].append(client)
        for contact in list_contacts(client):
            self.clients_by_contact[contact].append(client)

    def fill_client(self, client: KnownClient, candidate: Candidate) -> None:
        """Fill in the blank fields of `client`, and index the contact details that it gains."""
        previous_contacts = list_contacts(client)
        client.fill_blank_fields(candidate)
        for contact in list_contacts(client):
            if contact not in previous_contacts:
                self.clients_by_contact[contact].append(client)

    def find_client(self, candidate: Candidate, *, requires_same_name: bool) -> KnownClient | None:
        """Match by phone, then by e-mail address. A row with neither is matched by name."""
        name = candidate.name.casefold()
        contacts = list_contacts(candidate)
        if not contacts:
            namesakes = self.clients_by_name[name]
            return next((client for client in namesakes if is_compatible(client, candidate)), None)

        for contact in contacts:
            clients = self.clients_by_contact[contact]
            for client in clients:
                if client.name.casefold() == name:
                    return client
            if clients and not requires_same_name:
                return clients[0]
        return None


def list_contacts(client: KnownClient | Candidate) -> list[str]:
    return [contact for contact in (client.phone_e164, client.email) if contact]


def is_compatible(client: KnownClient, candidate: Candidate) -> bool:
    """Return whether nothing distinguishes two clients of the same name."""
    if client.address_text and candidate.address:
        return client.address_text == candidate.address.text
    return not client.notes or candidate.notes in client.notes
