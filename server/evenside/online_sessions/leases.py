"""The client lease admits one device to an online session. Callers lock the session's row."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from evenside.context import Context
from evenside.online_sessions.exceptions import SessionInUseError
from evenside.online_sessions.models import OnlineSession
from evenside.tokens import JoinClaims


def is_heartbeat_recent(context: Context, heartbeat_at: datetime | None) -> bool:
    return heartbeat_at is not None and context.get_now() - heartbeat_at < context.settings.heartbeat_timeout


def acquire_client_lease(context: Context, online_session: OnlineSession, client_device_id: UUID) -> JoinClaims:
    if online_session.client_lease_id is None or online_session.client_device_id != client_device_id:
        if is_heartbeat_recent(context, online_session.client_heartbeat_at):
            raise SessionInUseError

        online_session.client_device_id = client_device_id
        online_session.client_lease_id = uuid4()
        online_session.client_socket_id = None

    online_session.status = "live"
    # Joining counts as a heartbeat, so that the lease holds while the socket connects.
    online_session.client_heartbeat_at = context.get_now()

    return JoinClaims(
        online_session_id=online_session.id,
        client_lease_id=online_session.client_lease_id,
        credentials_version=online_session.credentials_version,
    )


def release_client_lease(online_session: OnlineSession) -> None:
    online_session.client_device_id = None
    online_session.client_lease_id = None
    online_session.client_socket_id = None
    online_session.client_heartbeat_at = None


def issue_join_token(context: Context, claims: JoinClaims) -> str:
    lifetime = timedelta(seconds=context.settings.join_token_lifetime_seconds)

    return claims.encode_token(context.settings, context.get_now() + lifetime)
