import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

import socketio
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context
from evenside.database import DATABASE_ERRORS, log_database_error, suppress_database_errors
from evenside.exceptions import ApiError, ServiceUnavailableError
from evenside.online_sessions.participants import Participant
from evenside.realtime.connections import Connection
from evenside.realtime.handshake import accept_handshake
from evenside.realtime.monitor import ConnectionMonitor
from evenside.realtime.persistence import save_disconnect, save_leave
from evenside.realtime.relay import relay_message, renew_join_token
from evenside.realtime.synchronizer import Synchronizer
from evenside.realtime.transport import Transport

logger = logging.getLogger(__name__)


class RealtimeServer:
    """Handles the lifecycle of sockets: connect, leave and disconnect."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._transport = Transport(context.settings)
        self._synchronizer = Synchronizer(context, self._transport)
        self._tasks: set[asyncio.Task[None]] = set()

        self.socket_server = self._transport.server
        self.socket_server.on("connect", self._handle_connect)
        self.socket_server.on("leave", self._handle_leave)
        self.socket_server.on("disconnect", self._handle_disconnect)
        for event in ("control", "heartbeat"):
            self.socket_server.on(event, partial(relay_message, context, self._transport, event))

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        self._start_task(ConnectionMonitor(self._context, self._transport, self._synchronizer).run_checks())

        yield

        for task in self._tasks:
            task.cancel()

        await asyncio.gather(*self._tasks, return_exceptions=True)
        await self.socket_server.shutdown()

    def handle_change(self, online_session_id: UUID, previous_participants: list[Participant]) -> None:
        """Update the sockets of a changed online session in the background. The monitor repairs a failure."""

        async def apply_change() -> None:
            with suppress_database_errors("Socket update"):
                await self._synchronizer.apply_change(online_session_id, previous_participants)

        self._start_task(apply_change())

    def _start_task(self, coroutine: Coroutine[object, object, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    def _is_emitted_event(self, socket_id: str) -> bool:
        """python-socketio also calls the connect and disconnect handlers for a device's own events of those names."""
        return bool(self.socket_server.manager.is_connected(socket_id, "/"))

    async def _handle_connect(self, socket_id: str, *arguments: object) -> None:
        if self._is_emitted_event(socket_id):
            return None

        _environ, auth = arguments
        refusal: ApiError = ServiceUnavailableError()
        try:
            return await self._accept_socket(socket_id, auth)
        except ApiError as error:
            refusal = error
        except DATABASE_ERRORS as error:
            log_database_error("Handshake", error)
        except Exception:
            # python-socketio sends no reply after any other exception, which leaves the device waiting.
            logger.exception("Handshake failed")

        raise socketio.exceptions.ConnectionRefusedError(refusal.message, {"errorCode": refusal.error_code})

    async def _accept_socket(self, socket_id: str, auth: object) -> None:
        connection, previous_participants = await accept_handshake(self._context, socket_id, auth)
        await self._transport.register_connection(connection)
        # As tasks, these events follow the handshake's reply.
        self._start_task(renew_join_token(self._context, self._transport, connection))
        self.handle_change(connection.online_session_id, previous_participants)

    async def _handle_leave(self, socket_id: str, *_arguments: object) -> None:
        connection = self._transport.connections.get_connection(socket_id)
        if connection and connection.participant.role == "client":
            await self._remove_connection(socket_id, save_leave)
            await self.socket_server.disconnect(socket_id)

    async def _handle_disconnect(self, socket_id: str, *_arguments: object) -> None:
        if not self._is_emitted_event(socket_id):
            await self._remove_connection(socket_id, save_disconnect)

    async def _remove_connection(
        self, socket_id: str, save_removal: Callable[[AsyncSession, Connection], Awaitable[None]]
    ) -> None:
        connection = self._transport.connections.remove_connection(socket_id)
        if connection is None:
            return

        try:
            async with self._context.create_db_session.begin() as db_session:
                await save_removal(db_session, connection)
        except DATABASE_ERRORS as error:
            log_database_error("Disconnect", error)
            await self._report_absence(connection)
        else:
            self.handle_change(connection.online_session_id, [])

    async def _report_absence(self, connection: Connection) -> None:
        """Tell the peer from memory: a viewer must stop when its therapist is gone, also during a database outage."""
        if connection.presence:
            presence = connection.presence | {f"{connection.participant.role}Connected": False}
            await self._transport.send_to_peer(connection, "presence", presence)
