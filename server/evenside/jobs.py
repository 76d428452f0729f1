"""Scheduled cleanup. Expiry is also checked on use, so a late run changes no behaviour."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, select, update

from evenside.auth.models import AuthSession, SignInCode
from evenside.context import Context
from evenside.database import suppress_database_errors
from evenside.online_sessions.models import IS_NOT_ENDED, OnlineSession
from evenside.rate_limits.models import RateLimitCounter

JOB_INTERVAL_SECONDS = 60
# Until its row is deleted, an old link gets "session expired" and not "wrong code".
EXPIRED_SESSION_RETENTION = timedelta(hours=24)


# Both jobs skip locked rows, so that every process can run them at once without waiting or deadlocking.
async def end_expired_sessions(context: Context) -> None:
    expired_ids = (
        select(OnlineSession.id)
        .where(IS_NOT_ENDED, OnlineSession.expires_at <= context.get_now())
        .with_for_update(skip_locked=True)
    )

    with suppress_database_errors("Session expiry"):
        async with context.create_db_session.begin() as db_session:
            await db_session.execute(
                update(OnlineSession).where(OnlineSession.id.in_(expired_ids)).values(status="ended")
            )


async def delete_expired_rows(context: Context) -> None:
    now = context.get_now()
    keys_and_conditions = (
        (SignInCode.email, SignInCode.expires_at <= now),
        (AuthSession.id, AuthSession.expires_at <= now),
        (RateLimitCounter.key, RateLimitCounter.expires_at <= now),
        (OnlineSession.id, OnlineSession.expires_at <= now - EXPIRED_SESSION_RETENTION),
    )

    with suppress_database_errors("Cleanup"):
        for key, is_expired in keys_and_conditions:
            expired_keys = select(key).where(is_expired).with_for_update(skip_locked=True)
            async with context.create_db_session.begin() as db_session:
                await db_session.execute(delete(key.class_).where(key.in_(expired_keys)))


@contextmanager
def run_scheduler(context: Context) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in (end_expired_sessions, delete_expired_rows):
        scheduler.add_job(job, "interval", args=[context], seconds=JOB_INTERVAL_SECONDS, misfire_grace_time=None)

    scheduler.start()

    yield

    scheduler.shutdown()
