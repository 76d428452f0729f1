import asyncio
from types import SimpleNamespace
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import async_sessionmaker

from evenside import jobs
from evenside.auth.models import AuthSession, SignInCode
from evenside.online_sessions.models import OnlineSession
from evenside.rate_limits.models import RateLimitCounter
from tests.support.http import request_code
from tests.support.waiting import wait_until


@pytest.fixture
def context(engine, clock):
    return SimpleNamespace(get_now=clock, create_db_session=async_sessionmaker(engine))


@pytest.mark.parametrize(
    ("model", "retention_minutes"),
    [(SignInCode, 10), (RateLimitCounter, 60), (OnlineSession, 36 * 60), (AuthSession, 90 * 24 * 60)],
)
async def test_deletes_rows_when_their_retention_ends(
    api, online_session, db_session, context, clock, model, retention_minutes
):
    await request_code(api)
    has_rows = []

    for elapsed_minutes in (retention_minutes - 1, 1):
        clock.advance(minutes=elapsed_minutes)
        await asyncio.gather(*(jobs.delete_expired_rows(context) for _ in range(3)))
        has_rows.append(await db_session.scalar(select(func.count() > 0).select_from(model)))

    assert has_rows == [True, False]


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(11, "open"), (12, "ended")])
async def test_ends_expired_sessions(online_session, db_session, context, clock, elapsed_hours, expected_status):
    clock.advance(hours=elapsed_hours)

    await jobs.end_expired_sessions(context)

    assert await db_session.scalar(select(OnlineSession.status)) == expected_status


async def test_skips_a_row_that_another_process_has_locked(online_session, db_session, context, clock, caplog):
    clock.advance(hours=36)
    await db_session.execute(select(OnlineSession).with_for_update())

    await jobs.end_expired_sessions(context)
    await jobs.delete_expired_rows(context)

    assert await db_session.scalar(select(OnlineSession.status)) == "open"
    assert caplog.messages == []


async def test_schedules_both_jobs_repeatedly(context, monkeypatch):
    monkeypatch.setattr(jobs, "JOB_INTERVAL_SECONDS", 0.02)
    for name in ("end_expired_sessions", "delete_expired_rows"):
        monkeypatch.setattr(jobs, name, AsyncMock())

    with jobs.run_scheduler(context):
        await wait_until(lambda: jobs.end_expired_sessions.await_count > 1 and jobs.delete_expired_rows.await_count > 1)

    jobs.end_expired_sessions.assert_awaited_with(context)
    jobs.delete_expired_rows.assert_awaited_with(context)
