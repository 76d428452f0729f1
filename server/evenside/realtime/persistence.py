"""Writes sockets' state to their online sessions' rows. A replaced socket's writes change nothing."""

from sqlalchemy import bindparam, case, func, select, update

from evenside.context import Context
from evenside.online_sessions.leases import release_client_lease
from evenside.online_sessions.models import OnlineSession
from evenside.realtime.connections import Connection

SOCKET_AND_HEARTBEAT_COLUMNS = [
    (OnlineSession.therapist_socket_id, OnlineSession.therapist_heartbeat_at),
    (OnlineSession.client_socket_id, OnlineSession.client_heartbeat_at),
]

HEARTBEAT_UPDATE = (
    update(OnlineSession)
    .where(OnlineSession.id == bindparam("online_session_id"))
    .values(
        {
            heartbeat_at: case(
                (socket_id == bindparam("socket_id"), func.greatest(heartbeat_at, bindparam("heartbeat_at"))),
                else_=heartbeat_at,
            )
            for socket_id, heartbeat_at in SOCKET_AND_HEARTBEAT_COLUMNS
        }
    )
)
DISCONNECT_UPDATE = HEARTBEAT_UPDATE.values(
    {socket_id: func.nullif(socket_id, bindparam("socket_id")) for socket_id, _ in SOCKET_AND_HEARTBEAT_COLUMNS}
)


def get_parameters(connection: Connection) -> dict[str, object]:
    return {
        "online_session_id": connection.online_session_id,
        "socket_id": connection.participant.socket_id,
        "heartbeat_at": connection.heartbeat_at,
    }


async def save_heartbeats(context: Context, connections: list[Connection]) -> None:
    # Every process locks rows in id order, which rules out a deadlock.
    unsaved_heartbeats = {
        connection: connection.heartbeat_at
        for connection in sorted(connections, key=lambda connection: connection.online_session_id)
        if connection.heartbeat_at != connection.saved_heartbeat_at
    }
    if not unsaved_heartbeats:
        return

    async with context.create_db_session.begin() as db_session:
        db_connection = await db_session.connection()
        await db_connection.execute(HEARTBEAT_UPDATE, [get_parameters(connection) for connection in unsaved_heartbeats])

    for connection, heartbeat_at in unsaved_heartbeats.items():
        connection.saved_heartbeat_at = heartbeat_at


async def save_disconnect(context: Context, connection: Connection) -> None:
    async with context.create_db_session.begin() as db_session:
        db_connection = await db_session.connection()
        await db_connection.execute(DISCONNECT_UPDATE, get_parameters(connection))


async def save_leave(context: Context, connection: Connection) -> None:
    async with context.create_db_session.begin() as db_session:
        online_session = await db_session.scalar(
            select(OnlineSession)
            .filter_by(id=connection.online_session_id, client_socket_id=connection.participant.socket_id)
            .with_for_update()
        )
        if online_session:
            release_client_lease(online_session)
