import asyncio
from uuid import uuid4

import pytest

from tests.support.http import count_statuses, get_error, join_by_code, join_by_password, send_wrong_passwords


@pytest.mark.parametrize("is_known_username", [True, False])
async def test_returns_429_from_the_fifth_failed_password(api, online_session, is_known_username):
    responses = await send_wrong_passwords(api, online_session["username"] if is_known_username else "NOSUCH", 6)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 429, 429]
    assert get_error(responses[4]) == (429, "join_locked")
    assert responses[4].headers["Retry-After"] == "600"


@pytest.mark.parametrize("join", [join_by_code, join_by_password])
async def test_locks_joining_for_10_minutes_from_the_fifth_failure(api, online_session, clock, join):
    await send_wrong_passwords(api, online_session["username"], 4)
    clock.advance(minutes=5)
    await send_wrong_passwords(api, online_session["username"], 1)

    clock.advance(seconds=599)
    locked_response = await join(api, online_session)
    clock.advance(seconds=1)

    assert get_error(locked_response) == (429, "join_locked")
    assert locked_response.headers["Retry-After"] == "1"
    assert (await join(api, online_session)).status_code == 200


async def test_evaluates_5_of_20_parallel_wrong_passwords(api, online_session, compared_hashes):
    wrong_details = {**online_session, "password": "WRONG"}

    responses = await asyncio.gather(*(join_by_password(api, wrong_details) for _ in range(20)))

    assert count_statuses(responses) == {401: 4, 429: 16}
    assert len(compared_hashes) == 5


async def test_resets_the_failure_count_on_a_successful_join(api, online_session):
    await send_wrong_passwords(api, online_session["username"], 4)

    assert (await join_by_password(api, online_session)).status_code == 200
    assert count_statuses(await send_wrong_passwords(api, online_session["username"], 4)) == {401: 4}


async def test_admits_the_lease_holder_during_a_lockout_with_valid_details_only(api, online_session):
    device_id = uuid4()
    await join_by_code(api, online_session, device_id)

    await send_wrong_passwords(api, online_session["username"])

    assert (await join_by_code(api, online_session, device_id)).status_code == 200
    assert (await join_by_password(api, online_session, device_id)).status_code == 200
    assert (await join_by_password(api, {**online_session, "password": "WRONG"}, device_id)).status_code == 429


async def test_notifies_the_therapist_and_keeps_the_client_connected(
    api, online_session, therapist_socket, client_socket
):
    await send_wrong_passwords(api, online_session["username"])

    presence = await therapist_socket.wait_for_payload("presence", lockoutRemainingMs=600_000)

    assert presence["clientConnected"] is True
