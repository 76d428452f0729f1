from datetime import UTC, datetime, timedelta

from evenside.realtime.rate_limiter import MessageRateLimiter

START_TIME = datetime(2030, 1, 1, tzinfo=UTC)


def count_allowed_messages(limiter, elapsed_seconds):
    return sum(limiter.allow_message(START_TIME + timedelta(seconds=elapsed_seconds), None) for _ in range(1000))


def test_refills_30_messages_a_second_up_to_300():
    limiter = MessageRateLimiter(START_TIME)

    assert [count_allowed_messages(limiter, elapsed_seconds) for elapsed_seconds in (0, 1, 3600)] == [300, 30, 300]


def test_allows_a_second_stop_once_another_message_has_passed():
    limiter = MessageRateLimiter(START_TIME, token_count=0)
    limiter.allow_message(START_TIME, "stop")

    count_allowed_messages(limiter, 1)

    assert limiter.allow_message(START_TIME + timedelta(seconds=1), "stop") is True
