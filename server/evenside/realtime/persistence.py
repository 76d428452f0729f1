"""Writes sockets' state to their online sessions' rows. A replaced socket's writes change nothing."""

from sqlalchemy import ARRAY, ColumnElement, DateTime, String, Uuid, any_, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.online_sessions.leases import release_client_lease
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import Role
from evenside.realtime.connections import Connection

SOCKET_AND_HEARTBEAT_COLUMNS = {
    "therapist": (OnlineSession.therapist_socket_id, OnlineSession.therapist_heartbeat_at),
    "client": (OnlineSession.client_socket_id, OnlineSession.client_heartbeat_at),
}


def match_sessions(connections: list[Connection]) -> ColumnElement[bool]:
    # Unlike IN, one array parameter needs one prepared statement for any number of ids.
    return OnlineSession.id == any_(literal([connection.online_session_id for connection in connections], ARRAY(Uuid)))


async def save_heartbeats(db_session: AsyncSession, role: Role, connections: list[Connection]) -> set[str | None]:
    """Save the heartbeat times of `connections`, all of `role`, and return the socket ids that were saved."""
    socket_id, heartbeat_at = SOCKET_AND_HEARTBEAT_COLUMNS[role]
    heartbeats = (
        func.unnest(
            literal([connection.participant.socket_id for connection in connections], ARRAY(String)),
            literal([connection.heartbeat_at for connection in connections], ARRAY(DateTime(timezone=True))),
        )
        .table_valued("socket_id", "heartbeat_at")
        .render_derived()
    )
    # Skipping locked rows rules out a deadlock between processes. The next check saves them.
    unlocked_ids = select(OnlineSession.id).where(match_sessions(connections)).with_for_update(skip_locked=True)

    return set(
        await db_session.scalars(
            update(OnlineSession)
            .where(OnlineSession.id.in_(unlocked_ids), socket_id == heartbeats.c.socket_id)
            .values({heartbeat_at: func.greatest(heartbeat_at, heartbeats.c.heartbeat_at)})
            .returning(socket_id)
            .execution_options(synchronize_session=False)
        )
    )


async def save_disconnect(db_session: AsyncSession, connection: Connection) -> None:
    socket_id, heartbeat_at = SOCKET_AND_HEARTBEAT_COLUMNS[connection.participant.role]
    await db_session.execute(
        update(OnlineSession)
        .where(OnlineSession.id == connection.online_session_id, socket_id == connection.participant.socket_id)
        .values({socket_id: None, heartbeat_at: func.greatest(heartbeat_at, connection.heartbeat_at)})
    )


async def save_leave(db_session: AsyncSession, connection: Connection) -> None:
    online_session = await db_session.scalar(
        select(OnlineSession)
        .filter_by(id=connection.online_session_id, client_socket_id=connection.participant.socket_id)
        .with_for_update()
    )
    if online_session:
        release_client_lease(online_session)
