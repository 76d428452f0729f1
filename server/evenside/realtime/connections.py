"""The authorized sockets of this process."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from evenside.online_sessions.participants import Participant
from evenside.realtime.rate_limiter import MessageRateLimiter


@dataclass(slots=True, eq=False)
class Connection:
    online_session_id: UUID
    participant: Participant
    expires_at: datetime
    heartbeat_at: datetime
    saved_heartbeat_at: datetime
    rate_limiter: MessageRateLimiter
    join_token_issued_at: datetime | None = None
    has_logged_invalid_message: bool = False

    # The newest database read that was applied to this socket.
    read_sequence_number: int = 0
    state_hash: str | None = ""
    presence: dict[str, object] | None = None


class ConnectionRegistry:
    def __init__(self) -> None:
        self._by_socket_id: dict[str, Connection] = {}
        self._by_session_id: dict[UUID, list[Connection]] = {}

    def add_connection(self, connection: Connection) -> None:
        self._by_socket_id[connection.participant.socket_id] = connection
        self._by_session_id.setdefault(connection.online_session_id, []).append(connection)

    def remove_connection(self, socket_id: str) -> Connection | None:
        connection = self._by_socket_id.pop(socket_id, None)
        if connection:
            session_connections = self._by_session_id[connection.online_session_id]
            session_connections.remove(connection)
            if not session_connections:
                del self._by_session_id[connection.online_session_id]

        return connection

    def get_connection(self, socket_id: str) -> Connection | None:
        return self._by_socket_id.get(socket_id)

    def get_session_connections(self, online_session_id: UUID) -> list[Connection]:
        return list(self._by_session_id.get(online_session_id, ()))

    def get_all_connections(self) -> list[Connection]:
        return list(self._by_socket_id.values())
