"""Finds the client that an imported row describes."""

from collections import defaultdict
from collections.abc import Iterable

from vanward.clients.importing.candidates import Candidate
from vanward.clients.models import Client


class ClientIndex:
    """The stored clients and those added so far, by phone, e-mail address and name."""

    def __init__(self, clients: Iterable[Client]) -> None:
        self.clients_by_contact: defaultdict[str, list[Client]] = defaultdict(list)
        self.clients_by_name: defaultdict[str, list[Client]] = defaultdict(list)
        for client in clients:
            self.add_client(client)

    def add_client(self, client: Client) -> None:
        self.clients_by_name[client.name.casefold()].append(client)
        for contact in filter(None, (client.phone_e164, client.email)):
            self.clients_by_contact[contact].append(client)

    def find_client(self, candidate: Candidate, *, requires_same_name: bool) -> Client | None:
        """Match by phone, then by e-mail address. A row with neither is matched by name."""
        name = candidate.name.casefold()
        contacts = list(filter(None, (candidate.phone_e164, candidate.email)))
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


def is_compatible(client: Client, candidate: Candidate) -> bool:
    """Return whether nothing distinguishes two clients of the same name."""
    if client.address and candidate.address:
        return client.address.text == candidate.address.text
    return not client.notes or candidate.notes in client.notes
