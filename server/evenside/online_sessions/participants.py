"""Which sockets an online session's row admits."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from evenside.exceptions import UnauthorizedError
from evenside.online_sessions.exceptions import (
    ConnectionReplacedError,
    CredentialsReplacedError,
    SessionEndedError,
    SessionExpiredError,
    SessionInUseError,
    TakenOverError,
)
from evenside.online_sessions.models import OnlineSession

Role = Literal["therapist", "client"]


@dataclass(frozen=True, slots=True)
class Participant:
    role: Role
    socket_id: str
    # The therapist's controller id or the client's lease id.
    grant_id: UUID | None
    credentials_version: int


def get_participants(online_session: OnlineSession) -> dict[Role, Participant]:
    sockets: list[tuple[Role, str | None, UUID | None]] = [
        ("therapist", online_session.therapist_socket_id, online_session.controller_id),
        ("client", online_session.client_socket_id, online_session.client_lease_id),
    ]

    return {
        role: Participant(role, socket_id, grant_id, online_session.credentials_version)
        for role, socket_id, grant_id in sockets
        if socket_id
    }


def require_open_session(online_session: OnlineSession | None, now: datetime) -> OnlineSession:
    if online_session and online_session.expires_at <= now:
        raise SessionExpiredError

    if online_session is None or online_session.status == "ended":
        raise SessionEndedError

    return online_session


def check_client_lease(online_session: OnlineSession, client_lease_id: UUID | None, credentials_version: int) -> None:
    if credentials_version != online_session.credentials_version:
        raise CredentialsReplacedError

    if online_session.client_lease_id is None:
        raise UnauthorizedError

    if client_lease_id != online_session.client_lease_id:
        raise SessionInUseError


def check_participant(online_session: OnlineSession, participant: Participant) -> None:
    """Raise the reason why `online_session` no longer admits `participant`, if there is one."""
    if participant.role == "client":
        check_client_lease(online_session, participant.grant_id, participant.credentials_version)
    elif participant.grant_id != online_session.controller_id:
        raise TakenOverError

    if participant.socket_id not in (online_session.therapist_socket_id, online_session.client_socket_id):
        raise ConnectionReplacedError
