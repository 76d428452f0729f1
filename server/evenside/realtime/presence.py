from collections.abc import Callable
from datetime import datetime

from sqlalchemy import ColumnElement, Text, cast, func, tuple_

from evenside.clock import get_remaining_ms
from evenside.context import Context
from evenside.online_sessions.leases import is_heartbeat_recent
from evenside.online_sessions.models import OnlineSession


def build_state_hash(context: Context) -> ColumnElement[str]:
    """Return an SQL expression whose value changes whenever a row's presence or admitted sockets do."""
    heartbeat_cutoff = context.get_now() - context.settings.heartbeat_timeout
    state = tuple_(
        OnlineSession.status,
        OnlineSession.credentials_version,
        OnlineSession.locked_until,
        OnlineSession.client_lease_id,
        OnlineSession.client_socket_id,
        OnlineSession.client_heartbeat_at > heartbeat_cutoff,
        OnlineSession.therapist_socket_id,
        OnlineSession.therapist_heartbeat_at > heartbeat_cutoff,
    )

    return func.md5(cast(state, Text))


def build_presence(
    context: Context, online_session: OnlineSession, may_socket_exist: Callable[[str], bool]
) -> dict[str, object]:
    def is_connected(socket_id: str | None, heartbeat_at: datetime | None) -> bool:
        return socket_id is not None and may_socket_exist(socket_id) and is_heartbeat_recent(context, heartbeat_at)

    now = context.get_now()

    return {
        "therapistConnected": is_connected(online_session.therapist_socket_id, online_session.therapist_heartbeat_at),
        "clientConnected": is_connected(online_session.client_socket_id, online_session.client_heartbeat_at),
        "clientLeaseId": str(online_session.client_lease_id) if online_session.client_lease_id else None,
        "lockoutRemainingMs": get_remaining_ms(online_session.locked_until or now, now),
    }
