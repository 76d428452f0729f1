import asyncio
import logging
from typing import get_args

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context
from evenside.database import DATABASE_ERRORS, log_database_error
from evenside.online_sessions.exceptions import SessionExpiredError
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import Role
from evenside.realtime.connections import Connection
from evenside.realtime.persistence import match_sessions, save_heartbeats
from evenside.realtime.presence import build_state_hash
from evenside.realtime.synchronizer import Synchronizer
from evenside.realtime.transport import Transport

logger = logging.getLogger(__name__)

CHECKS_PER_HEARTBEAT_TIMEOUT = 15
# After a database outage, other processes' sockets look timed out until those processes have saved their heartbeats.
RECOVERY_CHECK_COUNT = 5
# Relayed messages wait while a batch of connections is processed.
BATCH_SIZE = 500


async def flush_heartbeats(db_session: AsyncSession, connections: list[Connection]) -> None:
    unsaved_times = {item: item.heartbeat_at for item in connections if item.heartbeat_at != item.saved_heartbeat_at}
    saved_socket_ids: set[str | None] = set()
    for role in get_args(Role):
        if role_connections := [connection for connection in unsaved_times if connection.participant.role == role]:
            saved_socket_ids |= await save_heartbeats(db_session, role, role_connections)

    await db_session.commit()
    for connection, heartbeat_at in unsaved_times.items():
        if connection.participant.socket_id in saved_socket_ids:
            connection.saved_heartbeat_at = heartbeat_at


class ConnectionMonitor:
    """Polls PostgreSQL for what no event announces: timeouts, a killed process, and changes that Redis lost."""

    def __init__(self, context: Context, transport: Transport, synchronizer: Synchronizer) -> None:
        self._context = context
        self._transport = transport
        self._synchronizer = synchronizer
        self._remaining_recovery_check_count = 0

    async def run_checks(self) -> None:
        while True:
            await asyncio.sleep(self._context.settings.heartbeat_timeout_seconds / CHECKS_PER_HEARTBEAT_TIMEOUT)
            try:
                await self._close_expired_connections()
                if connections := await self._find_outdated_connections():
                    online_session_ids = {connection.online_session_id for connection in connections}
                    await self._synchronizer.update_connections(connections, online_session_ids)
            except DATABASE_ERRORS as error:
                log_database_error("Connection check", error)
                self._remaining_recovery_check_count = RECOVERY_CHECK_COUNT
            except Exception:
                logger.exception("Connection check failed")

    async def _close_expired_connections(self) -> None:
        """Apply the time limit without a query, so that it also holds during a database outage."""
        now = self._context.get_now()
        for connection in self._transport.connections.get_all_connections():
            if connection.expires_at <= now:
                await self._transport.close_socket(connection.participant.socket_id, SessionExpiredError.error_code)

    async def _find_outdated_connections(self) -> list[Connection]:
        """Save new heartbeats, then return the connections whose row has changed since it was applied to them."""
        connections = self._transport.connections.get_all_connections()
        batches = [connections[index : index + BATCH_SIZE] for index in range(0, len(connections), BATCH_SIZE)]
        # Built first, so that slow saves below cannot make a heartbeat look timed out.
        statement = select(OnlineSession.id, build_state_hash(self._context))
        outdated_connections = []

        async with self._context.create_db_session() as db_session:
            for batch in batches:
                await flush_heartbeats(db_session, batch)

            if self._remaining_recovery_check_count:
                self._remaining_recovery_check_count -= 1
                return []

            for batch in batches:
                state_hashes = dict((await db_session.execute(statement.where(match_sessions(batch)))).all())
                outdated_connections += [
                    item for item in batch if item.state_hash != state_hashes.get(item.online_session_id)
                ]

        return outdated_connections
