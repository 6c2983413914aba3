"""Relays committed revisions from PostgreSQL to this worker's WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import URL

from vanward.businesses.locking import REVISION_CHANNEL

RECONNECT_DELAY_SECONDS = 1

# Receives each new revision, or None when notifications may have been lost.
RevisionQueue = asyncio.Queue[int | None]

logger = logging.getLogger(__name__)


class RevisionBroadcaster:
    def __init__(self) -> None:
        self.queues_by_business: defaultdict[str, set[RevisionQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, business_id: str) -> Iterator[RevisionQueue]:
        queue: RevisionQueue = asyncio.Queue()
        queues = self.queues_by_business[business_id]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_business[business_id]

    def publish(self, business_id: str, revision: int | None) -> None:
        for queue in self.queues_by_business.get(business_id, ()):
            queue.put_nowait(revision)

    async def listen(self, database_url: URL) -> None:
        """Relay notifications until cancelled, reconnecting after each failure."""
        conninfo = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
        while True:
            try:
                await self.relay_notifications(conninfo)
            except psycopg.OperationalError:
                logger.warning("The LISTEN connection failed; reconnecting")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self, conninfo: str) -> None:
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            for business_id in self.queues_by_business:
                self.publish(business_id, None)
            async for notification in connection.notifies():
                business_id, _, revision = notification.payload.rpartition(":")
                self.publish(business_id, int(revision))
