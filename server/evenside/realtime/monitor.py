"""Polls PostgreSQL for what no event announces: timeouts, a killed process, and changes that Redis lost."""

import asyncio
import logging
from typing import get_args

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context
from evenside.database import suppress_database_errors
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
# Relayed messages wait while a batch of connections is processed.
BATCH_SIZE = 1000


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


async def find_outdated_connections(
    context: Context, db_session: AsyncSession, connections: list[Connection]
) -> list[Connection]:
    rows = await db_session.execute(
        select(OnlineSession.id, build_state_hash(context)).where(match_sessions(connections))
    )
    state_hashes = dict(rows.all())

    return [item for item in connections if item.state_hash != state_hashes.get(item.online_session_id)]


async def check_connections(context: Context, transport: Transport, synchronizer: Synchronizer) -> None:
    connections = transport.connections.get_all_connections()
    now = context.get_now()

    # The time limit needs no query, so it also holds during a database outage.
    for connection in connections:
        if connection.expires_at <= now:
            await transport.close_socket(connection.participant.socket_id, SessionExpiredError.error_code)

    for start_index in range(0, len(connections), BATCH_SIZE):
        batch = connections[start_index : start_index + BATCH_SIZE]
        async with context.create_db_session() as db_session:
            await flush_heartbeats(db_session, batch)
            outdated_connections = await find_outdated_connections(context, db_session, batch)

        if outdated_connections:
            online_session_ids = {connection.online_session_id for connection in outdated_connections}
            await synchronizer.update_connections(outdated_connections, online_session_ids)


async def monitor_connections(context: Context, transport: Transport, synchronizer: Synchronizer) -> None:
    while True:
        await asyncio.sleep(context.settings.heartbeat_timeout_seconds / CHECKS_PER_HEARTBEAT_TIMEOUT)
        try:
            with suppress_database_errors("Connection check"):
                await check_connections(context, transport, synchronizer)
        except Exception:
            logger.exception("Connection check failed")
