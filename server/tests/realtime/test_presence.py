from dev.sample_messages import build_therapist_message, build_viewer_heartbeat
from tests.support.http import get_error, join_by_code


async def test_reports_no_client_before_a_join(therapist_socket):
    assert therapist_socket.events["presence"] == [
        {"therapistConnected": True, "clientConnected": False, "clientLeaseId": None, "lockoutRemainingMs": 0}
    ]


async def test_reports_a_therapist_disconnect_to_the_client(therapist_socket, client_socket):
    await therapist_socket.disconnect()

    assert await client_socket.wait_for_payload("presence", therapistConnected=False, clientConnected=True)


async def test_keeps_the_lease_of_a_disconnected_client_from_its_last_heartbeat(
    api, online_session, clock, therapist_socket, client_socket
):
    clock.advance(seconds=10)
    await client_socket.emit("heartbeat", build_viewer_heartbeat())
    await client_socket.flush_messages()
    await client_socket.disconnect()
    await therapist_socket.wait_for_payload("presence", clientConnected=False)

    clock.advance(seconds=14)

    assert get_error(await join_by_code(api, online_session)) == (409, "session_in_use")


async def test_releases_the_lease_on_leave(api, online_session, therapist_socket, client_socket):
    await client_socket.emit("leave")
    await therapist_socket.wait_for_payload("presence", clientConnected=False, clientLeaseId=None)

    assert (await join_by_code(api, online_session)).status_code == 200


async def test_ignores_leave_from_a_therapist(api, online_session, therapist_socket, client_socket):
    await therapist_socket.emit("leave")
    await therapist_socket.flush_messages()

    assert get_error(await join_by_code(api, online_session)) == (409, "session_in_use")


async def test_reports_only_the_side_without_a_heartbeat_for_15_seconds(clock, therapist_socket, client_socket):
    clock.advance(seconds=10)
    await therapist_socket.emit("heartbeat", build_therapist_message("heartbeat"))
    await therapist_socket.flush_messages()

    clock.advance(seconds=5)

    assert await therapist_socket.wait_for_payload("presence", therapistConnected=True, clientConnected=False)


async def test_reports_a_client_again_when_its_heartbeat_returns(clock, therapist_socket, client_socket):
    clock.advance(seconds=15)
    await therapist_socket.wait_for_payload("presence", clientConnected=False)

    await client_socket.emit("heartbeat", build_viewer_heartbeat())

    assert await therapist_socket.wait_for_payload("presence", clientConnected=True)


async def test_replaces_a_clients_own_socket_without_reporting_a_disconnect(
    connect_socket, client_auth, therapist_socket, client_socket
):
    presence = therapist_socket.events["presence"][-1]
    therapist_socket.events["presence"].clear()

    await connect_socket(client_auth)
    await therapist_socket.wait_for_payload("presence")
    close_code = await client_socket.wait_for_close_code()
    await therapist_socket.flush_messages()

    assert close_code == "connection_replaced"
    assert therapist_socket.events["presence"] == [presence]


async def test_closes_a_timed_out_client_when_another_device_joins(
    api, online_session, clock, connect_socket, therapist_socket, client_socket
):
    first_lease_id = therapist_socket.events["presence"][-1]["clientLeaseId"]
    clock.advance(seconds=15)

    second_socket = await connect_socket((await join_by_code(api, online_session)).json())

    assert await client_socket.wait_for_close_code() == "session_in_use"
    assert (await second_socket.wait_for_payload("presence"))["clientLeaseId"] not in (None, first_lease_id)
