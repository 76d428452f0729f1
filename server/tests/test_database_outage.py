import pytest
from sqlalchemy import select

from dev.sample_messages import build_therapist_message, build_viewer_heartbeat
from evenside.online_sessions.models import OnlineSession
from tests.support.http import get_error, join_by_code, serve_app
from tests.support.waiting import wait_until


@pytest.fixture
async def server_url(settings, database_proxy, mailer, clock):
    settings = settings.model_copy(update={"database_url": database_proxy.url})
    async with serve_app(settings, mailer, {}, clock) as server_url:
        yield server_url


async def test_returns_503_and_recovers(api, online_session, database_proxy):
    database_proxy.stop()
    responses = [await api.get("/health"), await join_by_code(api, online_session)]
    await database_proxy.start()

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 2
    assert (await join_by_code(api, online_session)).status_code == 200


async def test_replaces_pooled_connections_after_a_database_restart(api, therapist, database_proxy):
    database_proxy.stop()
    await database_proxy.start()

    assert (await api.get("/health")).status_code == 200


async def test_returns_503_when_the_database_stops_responding(api, therapist, database_proxy):
    database_proxy.is_forwarding.clear()
    response = await api.get("/health")
    database_proxy.is_forwarding.set()

    assert get_error(response) == (503, "service_unavailable")


async def test_refuses_a_handshake_with_a_code_that_the_app_retries(connect_socket, client_auth, database_proxy):
    database_proxy.stop()

    assert (await connect_socket(client_auth)).refusal_code == "service_unavailable"


async def test_relays_stop(therapist_socket, client_socket, database_proxy):
    database_proxy.stop()

    await therapist_socket.emit("control", build_therapist_message("stop"))

    assert await client_socket.wait_for_payload("control", type="stop")


async def test_reports_a_therapist_disconnect(therapist_socket, client_socket, database_proxy):
    database_proxy.stop()

    await therapist_socket.disconnect()

    assert await client_socket.wait_for_payload("presence", therapistConnected=False, clientConnected=True)


async def test_applies_the_12_hour_limit(client_socket, database_proxy, clock):
    database_proxy.stop()

    clock.advance(hours=12)

    assert await client_socket.wait_for_close_code() == "session_expired"


async def test_reports_no_timeout_before_every_process_can_save_its_heartbeats(
    therapist_socket, client_socket, database_proxy, db_session, clock, caplog
):
    database_proxy.stop()
    await wait_until(lambda: "Connection check failed" in caplog.text)
    clock.advance(minutes=1)
    await therapist_socket.emit("heartbeat", build_therapist_message("heartbeat"))

    await database_proxy.start()
    await wait_until(lambda: db_session.scalar(select(OnlineSession.therapist_heartbeat_at == clock())))
    await client_socket.emit("heartbeat", build_viewer_heartbeat())
    await wait_until(lambda: db_session.scalar(select(OnlineSession.client_heartbeat_at == clock())))

    assert [presence["clientConnected"] for presence in client_socket.events["presence"]] == [True]
