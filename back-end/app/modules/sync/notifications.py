"""Tells every worker that an account changed, through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, WebSocket
from sqlmodel import Text, cast, func

from app.modules.account.models import Account
from app.shared.database import CONNECTION_ERRORS, Database

logger = logging.getLogger(__name__)

CHANNEL = "account_changed"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 1

# For the RETURNING clause of a write to accounts. PostgreSQL delivers it on commit.
NOTIFY_ACCOUNT_CHANGED = func.pg_notify(CHANNEL, cast(Account.id, Text))


class ChangeListener:
    """Shares one LISTEN connection among all WebSockets of a worker."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._events_by_account_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id[str(account_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await self._database.open_driver_connection()
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            # Notifications that were sent while there was no connection are lost.
            for account_id in self._events_by_account_id:
                self._notify_subscribers(account_id)
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                # Only a query detects a connection that the network dropped silently.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, account_id: str
    ) -> None:
        self._notify_subscribers(account_id)

    def _notify_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()


async def get_change_listener(websocket: WebSocket) -> ChangeListener:
    listener: ChangeListener = websocket.state.change_listener
    return listener


ChangeListenerDependency = Annotated[ChangeListener, Depends(get_change_listener)]
