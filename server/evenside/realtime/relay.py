"""Relays messages between the therapist and the client, without a database query."""

import logging
from datetime import timedelta

from pydantic import ValidationError

from evenside.context import Context
from evenside.online_sessions.leases import issue_join_token
from evenside.realtime.connections import Connection
from evenside.realtime.schemas import MESSAGE_SCHEMAS, MessageSchema, TherapistMessage
from evenside.realtime.transport import Transport
from evenside.tokens import JoinClaims

logger = logging.getLogger(__name__)

STOP_TYPES = ("stop", "pause", "end")
RENEWALS_PER_JOIN_TOKEN_LIFETIME = 3


def parse_message(connection: Connection, event: str, arguments: tuple[object, ...]) -> MessageSchema | None:
    role = connection.participant.role
    schema = MESSAGE_SCHEMAS.get((role, event))
    if schema is None or len(arguments) != 1:
        return None

    try:
        return schema.model_validate(arguments[0])
    except ValidationError as error:
        if not connection.has_logged_invalid_message:
            connection.has_logged_invalid_message = True
            details = error.errors()[0]
            logger.warning("Dropped a %s's invalid %s: %s at %.80r", role, event, details["type"], details["loc"])

        return None


async def renew_join_token(context: Context, transport: Transport, connection: Connection) -> None:
    """Send a client a new join token if it is due, so that it can reconnect at any time of the session."""
    participant = connection.participant
    if participant.role != "client":
        return

    now = context.get_now()
    interval = timedelta(seconds=context.settings.join_token_lifetime_seconds / RENEWALS_PER_JOIN_TOKEN_LIFETIME)
    if connection.join_token_issued_at and now - connection.join_token_issued_at < interval:
        return

    connection.join_token_issued_at = now
    claims = JoinClaims(
        online_session_id=connection.online_session_id,
        client_lease_id=participant.grant_id,
        credentials_version=participant.credentials_version,
    )
    await transport.send_event(participant.socket_id, "joinToken", {"joinToken": issue_join_token(context, claims)})


async def relay_message(context: Context, transport: Transport, event: str, socket_id: str, *arguments: object) -> None:
    connection = transport.connections.get_connection(socket_id)
    if connection is None:
        return

    message = parse_message(connection, event, arguments)
    if message is None:
        return

    now = context.get_now()
    stop_type = message.type if isinstance(message, TherapistMessage) and message.type in STOP_TYPES else None
    if connection.rate_limiter.allow_message(now, stop_type):
        connection.heartbeat_at = now
        await transport.send_to_peer(connection, event, arguments[0])
        await renew_join_token(context, transport, connection)
