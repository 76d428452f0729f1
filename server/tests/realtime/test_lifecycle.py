from uuid import uuid4

from dev.sample_messages import build_therapist_message, build_viewer_heartbeat
from tests.support.http import end_session


async def test_takeover_moves_control_to_the_new_device(
    connect_socket, therapist_auth, therapist_socket, client_socket
):
    new_socket = await connect_socket({**therapist_auth, "controllerId": str(uuid4())})
    await new_socket.emit("control", build_therapist_message("stop"))

    assert await therapist_socket.wait_for_close_code() == "taken_over"
    assert await client_socket.wait_for_payload("control", type="stop")


async def test_refuses_an_automatic_reconnect_after_a_takeover(connect_socket, therapist_auth, therapist_socket):
    await connect_socket({**therapist_auth, "controllerId": str(uuid4())})

    assert (await connect_socket({**therapist_auth, "takeControl": False})).refusal_code == "taken_over"


async def test_replaces_a_controllers_own_socket_on_reconnect(connect_socket, therapist_auth, therapist_socket):
    new_socket = await connect_socket({**therapist_auth, "takeControl": False})

    assert new_socket.refusal_code is None
    assert await therapist_socket.wait_for_close_code() == "connection_replaced"


async def test_end_closes_both_sockets(api, therapist, online_session, therapist_socket, client_socket):
    await end_session(api, therapist, online_session)

    assert await client_socket.wait_for_close_code() == "session_ended"
    assert await therapist_socket.wait_for_close_code() == "session_ended"


async def test_closes_both_sockets_after_12_hours(clock, therapist_socket, client_socket):
    clock.advance(hours=12)

    assert await client_socket.wait_for_close_code() == "session_expired"
    assert await therapist_socket.wait_for_close_code() == "session_expired"


async def test_renews_the_join_token_for_a_reconnect_in_the_80th_minute(
    connect_socket, client_auth, clock, therapist_socket, client_socket
):
    for _ in range(48):
        clock.advance(seconds=100)
        await client_socket.emit("heartbeat", build_viewer_heartbeat())
        await client_socket.flush_messages()

    new_socket = await connect_socket({**client_auth, **client_socket.events["joinToken"][-1]})

    assert new_socket.refusal_code is None
    assert len(client_socket.events["joinToken"]) == 25
    assert therapist_socket.events["joinToken"] == []
