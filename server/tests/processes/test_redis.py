"""The therapist connects to `server` and the client to `client_server`."""

import asyncio
import signal
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import redis

from dev.databases import create_test_database
from dev.sample_messages import build_therapist_message, build_viewer_heartbeat
from dev.server_process import ServerProcess, create_python_server, find_free_port
from tests.support.http import (
    create_http_client,
    end_session,
    get_error,
    join_by_code,
    request_code,
    send_wrong_passwords,
)
from tests.support.waiting import wait_until

pytestmark = pytest.mark.redis


@pytest.fixture
async def redis_server(tmp_path):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", str(tmp_path)]
    async with ServerProcess(command, port, {}) as redis_server:
        yield redis_server


@pytest.fixture
def environment(environment, redis_server):
    return environment | {"REDIS_URL": f"redis://127.0.0.1:{redis_server.port}"}


@pytest.fixture
async def client_server(environment):
    async with create_python_server("evenside", environment) as client_server:
        yield client_server


@pytest.fixture
def client_server_url(client_server):
    return client_server.url


async def test_relays_in_both_directions_in_order(therapist_socket, client_socket):
    for index in range(100):
        await therapist_socket.emit("control", build_therapist_message("settings", sentAt=index))

    await client_socket.emit("heartbeat", build_viewer_heartbeat())
    await client_socket.wait_for_payload("control", sentAt=99)

    assert [message["sentAt"] for message in client_socket.events["control"]] == list(range(100))
    assert await therapist_socket.wait_for_payload("heartbeat") == build_viewer_heartbeat()


async def test_takeover_closes_the_controller_on_the_other_process(
    connect_socket, client_server_url, therapist_auth, therapist_socket
):
    await connect_socket({**therapist_auth, "controllerId": str(uuid4())}, client_server_url)

    assert await therapist_socket.wait_for_close_code() == "taken_over"
    assert (await connect_socket({**therapist_auth, "takeControl": False})).refusal_code == "taken_over"


async def test_end_closes_both_sockets(api, therapist, online_session, therapist_socket, client_socket):
    await end_session(api, therapist, online_session)

    assert await client_socket.wait_for_close_code() == "session_ended"
    assert await therapist_socket.wait_for_close_code() == "session_ended"


async def test_counts_failed_passwords_across_processes(api, online_session, client_server_url, therapist_socket):
    await send_wrong_passwords(api, online_session["username"], 3)
    async with create_http_client(client_server_url) as other_api:
        await send_wrong_passwords(other_api, online_session["username"], 2)

    assert get_error(await join_by_code(api, online_session)) == (429, "join_locked")
    assert await wait_until(lambda: therapist_socket.events["presence"][-1]["lockoutRemainingMs"] > 0)


async def test_reports_the_client_of_a_killed_process_and_accepts_its_reconnect(
    client_server, connect_socket, client_auth, therapist_socket, client_socket
):
    await client_server.kill()
    await therapist_socket.wait_for_payload("presence", clientConnected=False)

    new_socket = await connect_socket(client_auth)
    await therapist_socket.emit("control", build_therapist_message("stop"))

    assert await new_socket.wait_for_payload("control", type="stop")


async def test_ends_the_session_during_a_redis_outage(redis_server, api, therapist, online_session, client_socket):
    await redis_server.kill()

    await end_session(api, therapist, online_session)

    assert await client_socket.wait_for_close_code() == "session_ended"


async def test_relays_again_after_a_redis_restart(redis_server, therapist_socket, client_socket):
    await redis_server.kill()
    await therapist_socket.emit("control", build_therapist_message("start"))
    await therapist_socket.flush_messages()

    await redis_server.start()
    with redis.Redis("127.0.0.1", redis_server.port) as redis_client:
        await wait_until(lambda: redis_client.pubsub_numsub("evenside")[0][1] == 2)

    await therapist_socket.emit("control", build_therapist_message("stop"))
    await client_socket.wait_for_payload("control", type="stop")

    assert client_socket.events["control"] == [build_therapist_message("stop")]


async def test_relays_within_a_process_while_redis_is_suspended(
    redis_server, connect_socket, client_auth, therapist_socket
):
    redis_server.process.send_signal(signal.SIGSTOP)
    local_client_socket = await connect_socket(client_auth)

    for index in range(100):
        await therapist_socket.emit("control", build_therapist_message("settings", sentAt=index))

    assert await local_client_socket.wait_for_payload("control", sentAt=99)


async def test_relays_during_a_database_outage(database_proxy, api, therapist_socket, client_socket):
    database_proxy.stop()

    await therapist_socket.emit("control", build_therapist_message("stop"))

    assert get_error(await api.get("/health")) == (503, "service_unavailable")
    assert await client_socket.wait_for_payload("control", type="stop")


async def test_migrates_an_empty_database_from_two_processes_at_once(environment):
    async with create_test_database() as database_url, AsyncExitStack() as exit_stack:
        servers = [create_python_server("evenside", environment | {"DATABASE_URL": database_url}) for _ in range(2)]

        await asyncio.gather(*(exit_stack.enter_async_context(server) for server in servers))

        for server in servers:
            async with create_http_client(server.url) as api:
                assert (await request_code(api)).status_code == 204
