from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_remaining_ms(deadline: datetime, now: datetime) -> int:
    return max(0, round((deadline - now).total_seconds() * 1000))
