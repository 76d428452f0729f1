from hypothesis import given, settings
from hypothesis import strategies as st

from dev.sample_messages import RUN, SETTINGS, build_therapist_message, build_viewer_heartbeat

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=20),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=8), children, max_size=3),
    max_leaves=6,
)


def mutate_value(value):
    """Return a strategy for `value` with one part, at any depth, replaced by arbitrary JSON."""
    if isinstance(value, list):
        return JSON_VALUES | mutate_value(value[0]).map(lambda item: [item])

    if isinstance(value, dict):
        return JSON_VALUES | st.sampled_from(list(value)).flatmap(
            lambda key: mutate_value(value[key]).map(lambda item: {**value, key: item})
        )

    return JSON_VALUES


async def relay_stop(therapist_socket, client_socket):
    """Return the `control` messages that the client got before a Stop that is sent now."""
    await therapist_socket.emit("control", build_therapist_message("stop"))
    await therapist_socket.flush_messages()
    await client_socket.flush_messages()
    *earlier_messages, last_message = client_socket.events.pop("control")
    assert last_message == build_therapist_message("stop")

    return earlier_messages


@given(
    event=st.sampled_from(["control", "heartbeat", "presence", "closed", "joinToken", "connect", "disconnect", "*"]),
    payload=mutate_value(build_therapist_message("resume", run=RUN)) | mutate_value(build_viewer_heartbeat()),
)
async def test_no_payload_ends_the_session_or_blocks_stop(
    clock, therapist_socket, client_socket, caplog, event, payload
):
    clock.advance(seconds=0.1)
    for socket in (client_socket, therapist_socket):
        await socket.emit(event, payload)

    await relay_stop(therapist_socket, client_socket)

    assert therapist_socket.events["control"] == []
    assert therapist_socket.events["closed"] == client_socket.events["closed"] == []
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


@given(speed=st.integers(-2, 18) | JSON_VALUES, volume=st.integers(-2, 23) | JSON_VALUES)
async def test_relays_only_speeds_and_volumes_in_range(clock, therapist_socket, client_socket, speed, volume):
    clock.advance(seconds=0.1)
    message = build_therapist_message("settings", settings={**SETTINGS, "speed": speed, "volume": volume})
    is_valid = type(speed) is type(volume) is int and 1 <= speed <= 15 and 1 <= volume <= 20

    await therapist_socket.emit("control", message)

    assert await relay_stop(therapist_socket, client_socket) == ([message] if is_valid else [])


@settings(max_examples=20)
@given(key=st.sampled_from(["sessionId", "joinToken"]), value=JSON_VALUES)
async def test_refuses_any_altered_handshake(connect_socket, client_auth, key, value):
    assert (await connect_socket({**client_auth, key: value})).refusal_code == "unauthorized"
