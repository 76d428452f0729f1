"""Sends events to sockets, in this process or, through Redis, in another."""

from typing import Any
from uuid import UUID

import socketio

from evenside.config import Settings
from evenside.online_sessions.participants import Role
from evenside.realtime.connections import Connection, ConnectionRegistry

MAX_MESSAGE_BYTES = 16 * 1024
REDIS_TIMEOUT_SECONDS = 1


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the API's own URL as the origin.
        host = environ.get("HTTP_HOST")

        return origin in (*settings.allowed_origins, f"https://{host}", f"http://{host}")

    redis_options = {"socket_timeout": REDIS_TIMEOUT_SECONDS, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    ping_interval_seconds = settings.heartbeat_timeout_seconds / 3

    return socketio.AsyncServer(
        async_mode="asgi",
        # Concurrent handlers would reorder one socket's events, and could put a Start after its Stop.
        async_handlers=False,
        client_manager=(
            socketio.AsyncRedisManager(str(settings.redis_url), channel="evenside", redis_options=redis_options)
            if settings.redis_url
            else None
        ),
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=ping_interval_seconds,
        ping_timeout=settings.heartbeat_timeout_seconds - ping_interval_seconds,
        transports=["websocket"],
    )


def get_room_name(online_session_id: UUID, role: Role) -> str:
    return f"{online_session_id}:{role}"


class Transport:
    def __init__(self, settings: Settings) -> None:
        self.server = create_socket_server(settings)
        self.connections = ConnectionRegistry()
        self._has_other_processes = settings.redis_url is not None

    def is_local(self, socket_id: str) -> bool:
        """Return whether this process holds the socket, even if its handshake is still in progress."""
        return self.server.get_environ(socket_id) is not None

    def is_remote(self, socket_id: str) -> bool:
        return self._has_other_processes and not self.is_local(socket_id)

    def may_socket_exist(self, socket_id: str) -> bool:
        """Return False for a socket id that this server, the only process, stored before a crash."""
        return self._has_other_processes or self.is_local(socket_id)

    async def register_connection(self, connection: Connection) -> None:
        participant = connection.participant
        self.connections.add_connection(connection)
        await self.server.enter_room(
            participant.socket_id, get_room_name(connection.online_session_id, participant.role)
        )

    async def send_event(self, socket_id: str, event: str, payload: object) -> None:
        await self.server.emit(event, payload, to=socket_id, ignore_queue=self.is_local(socket_id))

    async def send_to_peer(self, connection: Connection, event: str, payload: object) -> None:
        peer_role: Role = "client" if connection.participant.role == "therapist" else "therapist"
        # A peer in this process is reached without Redis, and so also while Redis is down.
        is_local = any(
            candidate.participant.role == peer_role
            for candidate in self.connections.get_session_connections(connection.online_session_id)
        )
        await self.server.emit(
            event, payload, to=get_room_name(connection.online_session_id, peer_role), ignore_queue=is_local
        )

    async def close_socket(self, socket_id: str, error_code: str) -> None:
        if self.connections.remove_connection(socket_id) or self.is_remote(socket_id):
            await self.send_event(socket_id, "closed", {"errorCode": error_code})
            await self.server.disconnect(socket_id)
