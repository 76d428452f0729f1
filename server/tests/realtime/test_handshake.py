from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
import socketio

from dev.sample_messages import build_therapist_message
from tests.support.http import end_session, join_by_code


@pytest.mark.parametrize("auth", [None, "token", {"joinToken": 1}, {"sessionId": str(uuid4()), "joinToken": "\ud800"}])
async def test_refuses_malformed_auth(connect_socket, auth):
    assert (await connect_socket(auth)).refusal_code == "unauthorized"


async def test_refuses_another_accounts_access_token(connect_socket, sign_in, therapist_auth):
    other_therapist = await sign_in("other@example.com")

    socket = await connect_socket({**therapist_auth, "accessToken": other_therapist.access_token})

    assert socket.refusal_code == "unauthorized"


async def test_refuses_an_access_token_as_a_join_token(connect_socket, therapist, client_auth):
    assert (await connect_socket({**client_auth, "joinToken": therapist.access_token})).refusal_code == "unauthorized"


async def test_refuses_the_join_token_of_another_session(connect_socket, client_auth):
    assert (await connect_socket({**client_auth, "sessionId": str(uuid4())})).refusal_code == "unauthorized"


async def test_sign_out_refuses_a_reconnect_but_keeps_the_open_socket(
    api, therapist, connect_socket, therapist_auth, therapist_socket, client_socket
):
    await api.post("/auth/sign-out", headers=therapist.headers)
    await therapist_socket.emit("control", build_therapist_message("stop"))

    assert (await connect_socket(therapist_auth)).refusal_code == "unauthorized"
    assert await client_socket.wait_for_payload("control", type="stop")


async def test_refuses_both_sides_after_end(
    api, therapist, online_session, connect_socket, therapist_auth, client_auth
):
    await end_session(api, therapist, online_session)

    assert (await connect_socket(therapist_auth)).refusal_code == "session_ended"
    assert (await connect_socket(client_auth)).refusal_code == "session_ended"


async def test_refuses_an_expired_session(connect_socket, therapist_auth, clock):
    clock.advance(hours=12)

    assert (await connect_socket(therapist_auth)).refusal_code == "session_expired"


@pytest.mark.parametrize(("elapsed_seconds", "expected_code"), [(599, None), (600, "unauthorized")])
async def test_expires_a_join_token_after_10_minutes(
    connect_socket, client_auth, clock, elapsed_seconds, expected_code
):
    clock.advance(seconds=elapsed_seconds)

    assert (await connect_socket(client_auth)).refusal_code == expected_code


async def test_refuses_a_client_whose_lease_another_device_took(
    api, online_session, connect_socket, client_auth, clock
):
    clock.advance(seconds=15)
    await join_by_code(api, online_session)

    assert (await connect_socket(client_auth)).refusal_code == "session_in_use"


async def test_refuses_with_service_unavailable_after_an_unexpected_error(connect_socket, client_auth, monkeypatch):
    monkeypatch.setattr("evenside.realtime.server.accept_handshake", AsyncMock(side_effect=RuntimeError))

    assert (await connect_socket(client_auth)).refusal_code == "service_unavailable"


async def test_accepts_the_origins_of_the_site_and_of_react_native(connect_socket, client_auth, server_url):
    for origin in ("https://site.example.com", server_url):
        assert (await connect_socket(client_auth, Origin=origin)).refusal_code is None


async def test_refuses_another_origin(connect_socket, client_auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(client_auth, Origin="https://other.example.com")
