"""The therapist's operations on an online session."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.clock import get_remaining_ms
from evenside.context import Context
from evenside.online_sessions.changes import ChangeListener, commit_change
from evenside.online_sessions.credentials import generate_credentials
from evenside.online_sessions.exceptions import SessionAlreadyOpenError, SessionNotFoundError
from evenside.online_sessions.leases import release_client_lease
from evenside.online_sessions.models import IS_NOT_ENDED, OnlineSession
from evenside.online_sessions.participants import require_open_session
from evenside.online_sessions.schemas import JoinDetailsResponse, OnlineSessionResponse


def select_open_session(therapist_id: UUID) -> Select[OnlineSession]:
    return select(OnlineSession).where(OnlineSession.therapist_id == therapist_id, IS_NOT_ENDED)


def build_session_response(context: Context, online_session: OnlineSession) -> OnlineSessionResponse:
    return OnlineSessionResponse(
        id=online_session.id,
        join_code=online_session.join_code,
        # A fragment is never sent to a web server, so the code stays out of access logs.
        join_url=f"{context.settings.site_url}/join#{online_session.join_code}",
        username=online_session.username,
        expires_at=online_session.expires_at,
        expires_in_ms=get_remaining_ms(online_session.expires_at, context.get_now()),
    )


def build_join_details(context: Context, online_session: OnlineSession, password: str) -> JoinDetailsResponse:
    return JoinDetailsResponse(**build_session_response(context, online_session).model_dump(), password=password)


async def lock_own_session(db_session: AsyncSession, therapist_id: UUID, online_session_id: UUID) -> OnlineSession:
    online_session = await db_session.scalar(
        select(OnlineSession).filter_by(id=online_session_id, therapist_id=therapist_id).with_for_update()
    )
    if online_session is None:
        raise SessionNotFoundError

    return online_session


async def end_expired_session(db_session: AsyncSession, therapist_id: UUID, now: datetime) -> None:
    await db_session.execute(
        update(OnlineSession)
        .where(OnlineSession.therapist_id == therapist_id, IS_NOT_ENDED, OnlineSession.expires_at <= now)
        .values(status="ended")
    )


async def create_session(context: Context, db_session: AsyncSession, therapist_id: UUID) -> JoinDetailsResponse:
    credentials = await generate_credentials(db_session, context.hasher)
    now = context.get_now()
    await end_expired_session(db_session, therapist_id, now)
    online_session = await db_session.scalar(
        insert(OnlineSession)
        .values(
            therapist_id=therapist_id,
            join_code=credentials.join_code,
            username=credentials.username,
            password_hash=credentials.password_hash,
            created_at=now,
            expires_at=now + timedelta(seconds=context.settings.online_session_lifetime_seconds),
        )
        .on_conflict_do_nothing(index_elements=[OnlineSession.therapist_id], index_where=IS_NOT_ENDED)
        .returning(OnlineSession)
    )
    if online_session is None:
        raise SessionAlreadyOpenError

    await db_session.commit()

    return build_join_details(context, online_session, credentials.password)


async def get_current_session(context: Context, db_session: AsyncSession, therapist_id: UUID) -> OnlineSessionResponse:
    online_session = await db_session.scalar(
        select_open_session(therapist_id).where(OnlineSession.expires_at > context.get_now())
    )
    if online_session is None:
        raise SessionNotFoundError

    return build_session_response(context, online_session)


async def replace_credentials(
    context: Context, db_session: AsyncSession, on_change: ChangeListener, therapist_id: UUID, online_session_id: UUID
) -> JoinDetailsResponse:
    credentials = await generate_credentials(db_session, context.hasher)
    online_session = await lock_own_session(db_session, therapist_id, online_session_id)
    require_open_session(online_session, context.get_now())

    async with commit_change(db_session, on_change, online_session):
        online_session.join_code = credentials.join_code
        online_session.username = credentials.username
        online_session.password_hash = credentials.password_hash
        online_session.credentials_version += 1
        online_session.locked_until = None
        release_client_lease(online_session)

    return build_join_details(context, online_session, credentials.password)


async def end_session(
    db_session: AsyncSession, on_change: ChangeListener, therapist_id: UUID, online_session_id: UUID
) -> None:
    online_session = await lock_own_session(db_session, therapist_id, online_session_id)

    async with commit_change(db_session, on_change, online_session):
        online_session.status = "ended"
        release_client_lease(online_session)
