import asyncio
from uuid import uuid4

import pytest

from tests.support.http import count_statuses, end_session, get_error, join_by_code, join_by_password, post_join

INPUT_VARIANTS = {
    "unchanged": str,
    "lower case": str.lower,
    "spaces": lambda value: f" {value[:3]}\u00a0{value[3:]}\n",
    "hyphens": lambda value: f"{value[:2]}-{value[2:4]}\u2011{value[4:]}",
    "full width": lambda value: "".join(chr(ord(character) + 0xFEE0) for character in value),
    "direction marks": lambda value: f"\u2066\u200f{value}\u2069",
    "full stop": lambda value: f"{value}.",
}


@pytest.mark.parametrize("transform", INPUT_VARIANTS.values(), ids=INPUT_VARIANTS)
@pytest.mark.parametrize("join", [join_by_code, join_by_password])
async def test_joins_with_details_as_typed(api, online_session, join, transform):
    typed_details = {key: transform(online_session[key]) for key in ("joinCode", "username", "password")}

    assert (await join(api, typed_details)).json()["sessionId"] == online_session["id"]


@pytest.mark.parametrize("join", [join_by_code, join_by_password])
async def test_admits_one_of_20_parallel_joins(api, online_session, join):
    responses = await asyncio.gather(*(join(api, online_session) for _ in range(20)))

    assert count_statuses(responses) == {200: 1, 409: 19}


async def test_admits_the_same_device_again(api, online_session):
    device_id = uuid4()
    await join_by_code(api, online_session, device_id)

    assert (await join_by_password(api, online_session, device_id)).status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(14.9, 409), (15, 200)])
async def test_holds_the_lease_for_15_seconds(
    api, online_session, client_auth, clock, elapsed_seconds, expected_status
):
    clock.advance(seconds=elapsed_seconds)

    assert (await join_by_code(api, online_session)).status_code == expected_status


async def test_returns_410_for_an_ended_session(api, therapist, online_session):
    await end_session(api, therapist, online_session)

    assert get_error(await join_by_password(api, online_session)) == (410, "session_ended")


async def test_returns_410_after_12_hours(api, online_session, clock):
    clock.advance(hours=12)

    assert get_error(await join_by_code(api, online_session)) == (410, "session_expired")


async def test_checks_the_password_before_revealing_409_or_410(api, therapist, online_session, client_auth):
    wrong_details = {**online_session, "password": "WRONG"}

    in_use_response = await join_by_password(api, wrong_details)
    await end_session(api, therapist, online_session)
    ended_response = await join_by_password(api, wrong_details)

    assert get_error(in_use_response) == get_error(ended_response) == (401, "invalid_credentials")


async def test_returns_401_for_a_password_beyond_the_bcrypt_input_limit(api, online_session):
    response = await join_by_password(api, {**online_session, "password": "密" * 64})

    assert get_error(response) == (401, "invalid_credentials")


async def test_allows_an_ip_address_60_failed_joins_in_10_minutes(api, client_auth, clock):
    responses = [await post_join(api, joinCode="WRONG") for _ in range(61)]
    clock.advance(minutes=10)

    assert count_statuses(responses) == {401: 60, 429: 1}
    assert get_error(responses[-1]) == (429, "rate_limited")
    assert (await post_join(api, joinCode="WRONG")).status_code == 401
