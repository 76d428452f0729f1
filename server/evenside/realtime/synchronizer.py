import itertools
from uuid import UUID

from sqlalchemy import select

from evenside.context import Context
from evenside.exceptions import ApiError
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import (
    Participant,
    check_participant,
    get_participants,
    require_open_session,
)
from evenside.realtime.connections import Connection
from evenside.realtime.presence import build_presence, build_state_hash
from evenside.realtime.transport import Transport


class Synchronizer:
    """Applies online sessions' rows to their sockets: closes those no longer admitted, and sends `presence`."""

    def __init__(self, context: Context, transport: Transport) -> None:
        self._context = context
        self._transport = transport
        self._read_sequence = itertools.count(1)

    async def apply_change(self, online_session_id: UUID, previous_participants: list[Participant]) -> None:
        """Update the sockets of one changed online session, in every process."""
        connections = self._transport.connections.get_session_connections(online_session_id)
        online_session = (await self.update_connections(connections, {online_session_id})).get(online_session_id)
        current_participants = get_participants(online_session).values() if online_session else []
        participants_by_socket_id = {item.socket_id: item for item in (*previous_participants, *current_participants)}

        for socket_id, participant in participants_by_socket_id.items():
            if self._transport.is_remote(socket_id):
                await self._update_socket(online_session, participant)

    async def update_connections(
        self, connections: list[Connection], online_session_ids: set[UUID]
    ) -> dict[UUID, OnlineSession]:
        """Read the rows of `online_session_ids`, apply them to this process's `connections`, and return them.

        The caller lists `connections` before this read: a socket that connects during it is newer than the rows.
        """
        sequence_number = next(self._read_sequence)
        statement = select(OnlineSession, build_state_hash(self._context)).where(
            OnlineSession.id.in_(online_session_ids)
        )
        async with self._context.create_db_session() as db_session:
            rows = (await db_session.execute(statement)).all()

        online_sessions = {online_session.id: online_session for online_session, _ in rows}
        state_hashes = {online_session.id: state_hash for online_session, state_hash in rows}

        for connection in connections:
            # Concurrent reads can finish out of order.
            if sequence_number < connection.read_sequence_number:
                continue

            connection.read_sequence_number = sequence_number
            state_hash = state_hashes.get(connection.online_session_id)
            if state_hash != connection.state_hash:
                connection.state_hash = state_hash
                await self._update_socket(online_sessions.get(connection.online_session_id), connection.participant)

        return online_sessions

    async def _update_socket(self, online_session: OnlineSession | None, participant: Participant) -> None:
        try:
            online_session = require_open_session(online_session, self._context.get_now())
            check_participant(online_session, participant)
        except ApiError as error:
            await self._transport.close_socket(participant.socket_id, error.error_code)
            return

        presence = build_presence(self._context, online_session, self._transport.may_socket_exist)
        if connection := self._transport.connections.get_connection(participant.socket_id):
            connection.presence = presence

        await self._transport.send_event(participant.socket_id, "presence", presence)
