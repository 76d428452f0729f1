"""Admits a client by join code, or by username and password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context
from evenside.online_sessions.changes import ChangeListener, commit_change
from evenside.online_sessions.exceptions import InvalidCredentialsError, JoinLockedError
from evenside.online_sessions.leases import acquire_client_lease, issue_join_token
from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import require_open_session
from evenside.online_sessions.schemas import CodeJoinRequest, JoinRequest, JoinResponse, PasswordJoinRequest
from evenside.rate_limits.service import AttemptCounter, RateLimit

MAX_FAILED_PASSWORD_COUNT = 5
FAILED_JOINS_PER_ADDRESS = RateLimit("failed-joins-per-address", 60, timedelta(minutes=10))


async def lock_session(db_session: AsyncSession, **column_values: str) -> OnlineSession | None:
    return await db_session.scalar(select(OnlineSession).filter_by(**column_values).with_for_update())


async def authenticate_by_code(context: Context, db_session: AsyncSession, request: CodeJoinRequest) -> OnlineSession:
    online_session = await lock_session(db_session, join_code=request.join_code)
    if online_session is None:
        raise InvalidCredentialsError

    now = context.get_now()
    is_lease_holder = online_session.client_device_id == request.client_device_id
    if online_session.locked_until and online_session.locked_until > now and not is_lease_holder:
        raise JoinLockedError(online_session.locked_until - now)

    return online_session


async def verify_password(
    context: Context, db_session: AsyncSession, request: PasswordJoinRequest, *, require_lease: bool
) -> bool:
    statement = select(OnlineSession.password_hash).filter_by(username=request.username)
    if require_lease:
        statement = statement.filter_by(client_device_id=request.client_device_id)

    password_hash = await db_session.scalar(statement)
    if require_lease and password_hash is None:
        return False

    return await context.hasher.verify_secret(request.password, password_hash)


async def authenticate_by_password(
    context: Context, db_session: AsyncSession, on_change: ChangeListener, request: PasswordJoinRequest
) -> OnlineSession:
    lockout_duration = timedelta(seconds=context.settings.lockout_seconds)
    limit = RateLimit("failed-passwords", MAX_FAILED_PASSWORD_COUNT, lockout_duration, JoinLockedError)
    # Keyed by username, so that an unknown one behaves the same. Its row lock serializes parallel attempts.
    counter = AttemptCounter(context, db_session, limit, request.username)

    try:
        remaining_attempt_count = await counter.record_attempt()
    except JoinLockedError:
        # Someone else's failures must not keep the admitted client out after a reload.
        if not await verify_password(context, db_session, request, require_lease=True):
            raise
    else:
        if await verify_password(context, db_session, request, require_lease=False):
            await counter.clear_attempts()
        elif remaining_attempt_count > 0:
            await db_session.commit()
            raise InvalidCredentialsError
        else:
            await start_lockout(db_session, on_change, counter, request.username)
            raise JoinLockedError(lockout_duration)

    online_session = await lock_session(db_session, username=request.username)
    if online_session is None:
        raise InvalidCredentialsError

    return online_session


async def start_lockout(
    db_session: AsyncSession, on_change: ChangeListener, counter: AttemptCounter, username: str
) -> None:
    locked_until = await counter.restart_window()
    online_session = await lock_session(db_session, username=username)

    async with commit_change(db_session, on_change, online_session):
        if online_session:
            online_session.locked_until = locked_until


async def join_session(
    context: Context, db_session: AsyncSession, on_change: ChangeListener, request: JoinRequest, remote_address: str
) -> JoinResponse:
    # Counted as failed until it succeeds, so that parallel requests cannot exceed the limit.
    failure_counter = AttemptCounter(context, db_session, FAILED_JOINS_PER_ADDRESS, remote_address)
    await failure_counter.record_attempt()
    await db_session.commit()

    if isinstance(request, CodeJoinRequest):
        online_session = await authenticate_by_code(context, db_session, request)
    else:
        online_session = await authenticate_by_password(context, db_session, on_change, request)

    async with commit_change(db_session, on_change, online_session):
        require_open_session(online_session, context.get_now())
        claims = acquire_client_lease(context, online_session, request.client_device_id)
        await failure_counter.revert_attempt()

    return JoinResponse(session_id=online_session.id, join_token=issue_join_token(context, claims))
