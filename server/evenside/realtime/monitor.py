"""Polls PostgreSQL for what no event announces: timeouts, a killed process, and changes that Redis lost."""

import asyncio
import logging

from evenside.context import Context
from evenside.database import suppress_database_errors
from evenside.online_sessions.exceptions import SessionExpiredError
from evenside.realtime.persistence import save_heartbeats
from evenside.realtime.synchronizer import Synchronizer
from evenside.realtime.transport import Transport

logger = logging.getLogger(__name__)

CHECKS_PER_HEARTBEAT_TIMEOUT = 15
# Relayed messages wait while a batch's rows are processed.
BATCH_SIZE = 25


async def check_connections(context: Context, transport: Transport, synchronizer: Synchronizer) -> None:
    registry = transport.connections
    now = context.get_now()

    # The time limit needs no query, so it also holds during a database outage.
    for connection in registry.get_all_connections():
        if connection.expires_at <= now:
            await transport.close_socket(connection.participant.socket_id, SessionExpiredError.error_code)

    online_session_ids = registry.get_session_ids()
    for start_index in range(0, len(online_session_ids), BATCH_SIZE):
        batch_ids = online_session_ids[start_index : start_index + BATCH_SIZE]
        connections = [item for batch_id in batch_ids for item in registry.get_session_connections(batch_id)]
        await save_heartbeats(context, connections)
        await synchronizer.update_local_sockets(batch_ids)


async def monitor_connections(context: Context, transport: Transport, synchronizer: Synchronizer) -> None:
    while True:
        await asyncio.sleep(context.settings.heartbeat_timeout_seconds / CHECKS_PER_HEARTBEAT_TIMEOUT)
        try:
            with suppress_database_errors("Connection check"):
                await check_connections(context, transport, synchronizer)
        except Exception:
            logger.exception("Connection check failed")
