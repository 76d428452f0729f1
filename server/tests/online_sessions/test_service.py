import asyncio
import re

from tests.support.http import (
    count_statuses,
    end_session,
    get_error,
    join_by_code,
    join_by_password,
    send_wrong_passwords,
)


async def replace_credentials(api, therapist, online_session):
    return await api.post(f"/sessions/{online_session['id']}/credentials", headers=therapist.headers)


async def test_creates_join_details_that_last_12_hours(online_session):
    assert re.fullmatch("[ACDEFGHJKMNPQRTUVWXY34679]{8}", online_session["joinCode"])
    assert re.fullmatch("[ACDEFGHJKMNPQRTUVWXY34679]{6}", online_session["username"])
    assert re.fullmatch("[ACDEFGHJKMNPQRTUVWXY34679]{8}", online_session["password"])
    assert online_session["joinUrl"] == f"https://site.example.com/join#{online_session['joinCode']}"
    assert online_session["expiresInMs"] == 43_200_000


async def test_returns_402_without_an_entitlement(api, therapist):
    assert get_error(await api.post("/sessions", headers=therapist.headers)) == (402, "entitlement_required")


async def test_entitlement_expiry_blocks_only_new_sessions(api, therapist, clock):
    await api.post("/entitlement/trial", headers=therapist.headers)
    clock.advance(days=6, hours=23)
    online_session = (await api.post("/sessions", headers=therapist.headers)).json()

    clock.advance(hours=2)

    assert (await join_by_code(api, online_session)).status_code == 200
    assert get_error(await api.post("/sessions", headers=therapist.headers)) == (402, "entitlement_required")


async def test_opens_one_session_under_parallel_requests(api, therapist):
    await api.post("/entitlement/trial", headers=therapist.headers)

    responses = await asyncio.gather(*(api.post("/sessions", headers=therapist.headers) for _ in range(5)))

    assert count_statuses(responses) == {201: 1, 409: 4}


async def test_returns_the_open_session_to_another_device_without_its_password(api, sign_in, online_session):
    other_device = await sign_in()

    response = await api.get("/sessions/current", headers=other_device.headers)

    assert response.json() == {key: value for key, value in online_session.items() if key != "password"}


async def test_allows_a_new_session_once_the_open_one_has_expired(api, therapist, online_session, clock):
    clock.advance(hours=12)

    assert get_error(await api.get("/sessions/current", headers=therapist.headers)) == (404, "session_not_found")
    assert (await api.post("/sessions", headers=therapist.headers)).status_code == 201


async def test_ends_a_session_idempotently(api, therapist, online_session):
    responses = [await end_session(api, therapist, online_session) for _ in range(2)]

    assert count_statuses(responses) == {204: 2}
    assert (await api.get("/sessions/current", headers=therapist.headers)).status_code == 404


async def test_returns_404_for_another_accounts_session(api, sign_in, online_session):
    other_therapist = await sign_in("other@example.com")

    assert get_error(await end_session(api, other_therapist, online_session)) == (404, "session_not_found")
    assert get_error(await replace_credentials(api, other_therapist, online_session)) == (404, "session_not_found")


async def test_new_join_details_invalidate_the_old_ones(api, therapist, online_session):
    await replace_credentials(api, therapist, online_session)

    assert get_error(await join_by_code(api, online_session)) == (401, "invalid_credentials")
    assert get_error(await join_by_password(api, online_session)) == (401, "invalid_credentials")


async def test_new_join_details_clear_the_lockout_and_the_lease(api, therapist, online_session, client_auth):
    await send_wrong_passwords(api, online_session["username"])

    join_details = (await replace_credentials(api, therapist, online_session)).json()

    assert (await join_by_code(api, join_details)).status_code == 200


async def test_new_join_details_disconnect_the_client(
    api, therapist, online_session, connect_socket, client_auth, therapist_socket, client_socket
):
    await replace_credentials(api, therapist, online_session)

    assert await client_socket.wait_for_close_code() == "credentials_replaced"
    assert await therapist_socket.wait_for_payload("presence", clientConnected=False, clientLeaseId=None)
    assert (await connect_socket(client_auth)).refusal_code == "credentials_replaced"


async def test_returns_410_for_new_join_details_of_an_ended_session(api, therapist, online_session):
    await end_session(api, therapist, online_session)

    assert get_error(await replace_credentials(api, therapist, online_session)) == (410, "session_ended")
