"""Authorizes a new socket and records it in the online session's row."""

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.auth.auth_sessions import get_auth_session
from evenside.context import Context
from evenside.exceptions import UnauthorizedError
from evenside.online_sessions.exceptions import TakenOverError
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import (
    Participant,
    Role,
    check_client_lease,
    get_participants,
    require_open_session,
)
from evenside.realtime.connections import Connection
from evenside.realtime.rate_limiter import MessageRateLimiter
from evenside.realtime.schemas import HANDSHAKE_ADAPTER, ClientHandshake, TherapistHandshake
from evenside.tokens import AccessClaims, JoinClaims


async def authorize_therapist(
    context: Context, db_session: AsyncSession, handshake: TherapistHandshake
) -> OnlineSession:
    AccessClaims.decode_token(context.settings, handshake.access_token, context.get_now())
    online_session = await db_session.get(OnlineSession, handshake.session_id, with_for_update=True)
    # A deleted account has no auth session either, and must get `session_ended`, not `unauthorized`.
    if online_session:
        auth_session = await get_auth_session(context, db_session, handshake.access_token)
        if auth_session.account_id != online_session.therapist_id:
            raise UnauthorizedError

    online_session = require_open_session(online_session, context.get_now())
    if not handshake.take_control and online_session.controller_id not in (None, handshake.controller_id):
        raise TakenOverError

    return online_session


async def authorize_client(context: Context, db_session: AsyncSession, handshake: ClientHandshake) -> OnlineSession:
    claims = JoinClaims.decode_token(context.settings, handshake.join_token, context.get_now())
    if claims.online_session_id != handshake.session_id:
        raise UnauthorizedError

    online_session = await db_session.get(OnlineSession, handshake.session_id, with_for_update=True)
    online_session = require_open_session(online_session, context.get_now())
    check_client_lease(online_session, claims.client_lease_id, claims.credentials_version)

    return online_session


async def accept_handshake(context: Context, socket_id: str, auth: object) -> tuple[Connection, list[Participant]]:
    """Return the new connection and the session's previous participants, or raise the reason for refusal."""
    try:
        handshake = HANDSHAKE_ADAPTER.validate_python(auth)
    except ValidationError as error:
        raise UnauthorizedError from error

    role: Role = "therapist" if isinstance(handshake, TherapistHandshake) else "client"
    now = context.get_now()

    async with context.create_db_session.begin() as db_session:
        if isinstance(handshake, TherapistHandshake):
            online_session = await authorize_therapist(context, db_session, handshake)
            previous_participants = get_participants(online_session)
            online_session.controller_id = handshake.controller_id
            online_session.therapist_socket_id = socket_id
            online_session.therapist_heartbeat_at = now
        else:
            online_session = await authorize_client(context, db_session, handshake)
            previous_participants = get_participants(online_session)
            online_session.client_socket_id = socket_id
            online_session.client_heartbeat_at = now

    connection = Connection(
        online_session_id=online_session.id,
        participant=get_participants(online_session)[role],
        expires_at=online_session.expires_at,
        heartbeat_at=now,
        saved_heartbeat_at=now,
        rate_limiter=MessageRateLimiter(now),
    )

    return connection, list(previous_participants.values())
