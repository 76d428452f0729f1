import itertools
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from evenside.context import Context
from evenside.exceptions import ApiError
from evenside.online_sessions.leases import is_heartbeat_recent
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import Participant, check_participant, get_participants
from evenside.realtime.presence import Presence
from evenside.realtime.transport import Transport


class Synchronizer:
    """Applies online sessions' rows to their sockets: closes those no longer admitted, and sends `presence`."""

    def __init__(self, context: Context, transport: Transport) -> None:
        self._context = context
        self._transport = transport
        self._read_sequence = itertools.count(1)

    async def apply_change(self, online_session_id: UUID, previous_participants: list[Participant]) -> None:
        """Update the sockets of one changed online session, in every process."""
        online_session = (await self.update_local_sockets([online_session_id])).get(online_session_id)
        current_participants = get_participants(online_session).values() if online_session else []
        participants = {item.socket_id: item for item in (*previous_participants, *current_participants)}
        remote_participants = [item for item in participants.values() if self._transport.is_remote(item.socket_id)]
        admitted_participants = await self._close_unadmitted_sockets(online_session, remote_participants)

        if online_session:
            for participant in admitted_participants:
                await self._send_presence(participant, self._get_presence(online_session))

    async def update_local_sockets(self, online_session_ids: list[UUID]) -> dict[UUID, OnlineSession]:
        """Update this process's sockets of `online_session_ids`, and return the rows that were read."""
        # Listed before the read: a socket that connects during it is newer than the rows.
        connections_by_session_id = {
            online_session_id: self._transport.connections.get_session_connections(online_session_id)
            for online_session_id in online_session_ids
        }
        sequence_number = next(self._read_sequence)
        async with self._context.create_db_session() as db_session:
            rows = await db_session.scalars(select(OnlineSession).where(OnlineSession.id.in_(online_session_ids)))
            online_sessions = {online_session.id: online_session for online_session in rows}

        for online_session_id, connections in connections_by_session_id.items():
            online_session = online_sessions.get(online_session_id)
            participants = [connection.participant for connection in connections]
            admitted_participants = await self._close_unadmitted_sockets(online_session, participants)
            if online_session is None:
                continue

            presence = self._get_presence(online_session)
            for connection in connections:
                # Concurrent reads can finish out of order.
                is_newer = sequence_number > connection.read_sequence_number
                if is_newer and connection.participant in admitted_participants:
                    connection.read_sequence_number = sequence_number
                    if presence != connection.presence:
                        connection.presence = presence
                        await self._send_presence(connection.participant, presence)

        return online_sessions

    async def _close_unadmitted_sockets(
        self, online_session: OnlineSession | None, participants: Iterable[Participant]
    ) -> list[Participant]:
        """Return the `participants` whose sockets stay open."""
        admitted_participants = []
        for participant in participants:
            try:
                check_participant(online_session, participant, self._context.get_now())
            except ApiError as error:
                await self._transport.close_socket(participant.socket_id, error.error_code)
            else:
                admitted_participants.append(participant)

        return admitted_participants

    async def _send_presence(self, participant: Participant, presence: Presence) -> None:
        payload = presence.build_payload(self._context.get_now())
        await self._transport.send_event(participant.socket_id, "presence", payload)

    def _get_presence(self, online_session: OnlineSession) -> Presence:
        return Presence(
            self._get_live_socket_id(online_session.therapist_socket_id, online_session.therapist_heartbeat_at),
            self._get_live_socket_id(online_session.client_socket_id, online_session.client_heartbeat_at),
            online_session.client_lease_id,
            online_session.credentials_version,
            online_session.locked_until,
        )

    def _get_live_socket_id(self, socket_id: str | None, heartbeat_at: datetime | None) -> str | None:
        if socket_id is None or not is_heartbeat_recent(self._context, heartbeat_at):
            return None

        # A socket that is neither local nor remote belonged to this server before a crash.
        return socket_id if self._transport.is_local(socket_id) or self._transport.is_remote(socket_id) else None
