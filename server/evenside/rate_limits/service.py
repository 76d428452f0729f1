"""Fixed-window counters in PostgreSQL, shared by all server processes."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context
from evenside.exceptions import RateLimitedError
from evenside.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta
    error_type: type[RateLimitedError] = RateLimitedError


class AttemptCounter:
    """Counts the attempts of one subject, such as an IP address. The caller commits."""

    def __init__(self, context: Context, db_session: AsyncSession, limit: RateLimit, subject: str) -> None:
        secret_key = context.settings.secret_key.get_secret_value()
        self._get_now = context.get_now
        self._db_session = db_session
        self._limit = limit
        # A keyed hash keeps e-mail and IP addresses out of the table.
        self._key = hmac.digest(secret_key.encode(), f"{limit.name}:{subject}".encode(), "sha256")

    async def record_attempt(self) -> int:
        """Count one attempt and return how many remain, or raise the limit's error if none was left.

        The counter's row stays locked until the transaction ends.
        """
        now = self._get_now()
        window_end = now + self._limit.window
        is_expired = RateLimitCounter.expires_at <= now
        result = await self._db_session.execute(
            insert(RateLimitCounter)
            .values(key=self._key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > self._limit.max_attempt_count:
            raise self._limit.error_type(expires_at - now)

        return self._limit.max_attempt_count - attempt_count

    async def revert_attempt(self) -> None:
        await self._db_session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self._key, RateLimitCounter.attempt_count > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )

    async def restart_window(self) -> datetime:
        """Keep the current count for a full window from now, and return the window's end."""
        window_end = self._get_now() + self._limit.window
        await self._db_session.execute(
            update(RateLimitCounter).where(RateLimitCounter.key == self._key).values(expires_at=window_end)
        )

        return window_end

    async def clear_attempts(self) -> None:
        await self._db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == self._key))
