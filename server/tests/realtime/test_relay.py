import pytest

from dev.sample_messages import RUN, SEGMENT, SETTINGS, build_therapist_message, build_viewer_heartbeat
from tests.support.http import open_online_session
from tests.support.sockets import build_therapist_auth


@pytest.mark.parametrize(
    ("event", "message"),
    [
        ("control", build_therapist_message("start")),
        ("control", build_therapist_message("resume", run={**RUN, "segments": [SEGMENT] * 24})),
        ("heartbeat", build_therapist_message("heartbeat")),
    ],
)
async def test_relays_a_therapist_message_unchanged(therapist_socket, client_socket, event, message):
    await therapist_socket.emit(event, message)

    assert await client_socket.wait_for_payload(event) == message
    assert therapist_socket.events[event] == []


async def test_relays_a_viewer_heartbeat_unchanged(therapist_socket, client_socket):
    await client_socket.emit("heartbeat", build_viewer_heartbeat())

    assert await therapist_socket.wait_for_payload("heartbeat") == build_viewer_heartbeat()


async def test_keeps_the_order_of_a_burst_of_200_messages(therapist_socket, client_socket):
    for index in range(200):
        await therapist_socket.emit("control", build_therapist_message("settings", sentAt=index))

    await client_socket.wait_for_payload("control", sentAt=199)

    assert [message["sentAt"] for message in client_socket.events["control"]] == list(range(200))


async def test_drops_a_control_message_sent_by_a_client(therapist_socket, client_socket):
    await client_socket.emit("control", build_therapist_message("start"))
    await client_socket.emit("heartbeat", build_therapist_message("start"))
    await client_socket.flush_messages()
    await therapist_socket.flush_messages()

    assert therapist_socket.events["control"] == []
    assert therapist_socket.events["heartbeat"] == []
    assert client_socket.events["control"] == []


async def test_relays_nothing_to_another_session(api, sign_in, connect_socket, client_socket):
    other_therapist = await sign_in("other@example.com")
    other_auth = build_therapist_auth(other_therapist, await open_online_session(api, other_therapist))
    other_socket = await connect_socket(other_auth)

    await other_socket.emit("control", build_therapist_message("start"))
    await other_socket.flush_messages()
    await client_socket.flush_messages()

    assert client_socket.events["control"] == []


async def test_drops_invalid_messages_and_keeps_the_socket_open(therapist_socket, client_socket):
    invalid_payloads = [
        None,
        "start",
        b"start",
        {"type": "start"},
        (build_therapist_message("start"), "second argument"),
        build_therapist_message("restart"),
        build_therapist_message("start", sentAt=float("nan")),
        build_therapist_message("start", runId="x" * 65),
        build_therapist_message("start", settings={**SETTINGS, "speed": 16}),
        build_therapist_message("start", settings={**SETTINGS, "volume": "6"}),
        build_therapist_message("start", settings={**SETTINGS, "label": "AB"}),
        build_therapist_message("resume", run={**RUN, "segments": [SEGMENT] * 25}),
    ]

    for payload in [*invalid_payloads, build_therapist_message("stop")]:
        await therapist_socket.emit("control", payload)

    await client_socket.wait_for_payload("control", type="stop")

    assert client_socket.events["control"] == [build_therapist_message("stop")]


async def test_closes_a_socket_that_sends_more_than_16_kib(therapist_socket, client_socket):
    await therapist_socket.emit("control", "x" * 16_384)

    assert await therapist_socket.wait_for_close_code() is None
    assert await client_socket.wait_for_payload("presence", therapistConnected=False)


async def test_relays_stop_pause_and_end_once_each_over_the_rate_limit(therapist_socket, client_socket):
    for message_type in [*["settings"] * 310, "start", "pause", "stop", "pause", "stop", "end"]:
        await therapist_socket.emit("control", build_therapist_message(message_type))

    await client_socket.wait_for_payload("control", type="end")

    relayed_types = [message["type"] for message in client_socket.events["control"]]
    assert relayed_types == [*["settings"] * 300, "pause", "stop", "end"]
