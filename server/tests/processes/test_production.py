import subprocess
import sys

from dev.sample_messages import build_therapist_message
from tests.support.http import get_error, join_by_code, request_code, send_wrong_passwords, verify_code


def test_refuses_to_start_without_settings(environment, monkeypatch):
    for name in environment:
        monkeypatch.delenv(name, raising=False)

    result = subprocess.run([sys.executable, "-m", "evenside"], capture_output=True, text=True)

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        "Invalid settings:",
        "  DATABASE_URL: Field required",
        "  SECRET_KEY: Field required",
        "  SITE_URL: Field required",
        "  SMTP_HOST: Field required",
        "  MAIL_FROM: Field required",
    ]


async def test_has_no_development_code_or_fake_store(api, therapist):
    await request_code(api)
    purchase = {"billingPlatform": "appStore", "purchaseToken": "fake"}

    purchase_response = await api.post("/entitlement/purchases", json=purchase, headers=therapist.headers)

    assert get_error(purchase_response) == (503, "store_unavailable")
    assert get_error(await verify_code(api, "123456")) == (401, "invalid_code")


async def test_keeps_the_session_and_its_lockout_across_a_crash(
    server, api, online_session, connect_socket, therapist_auth, client_auth, client_socket
):
    await send_wrong_passwords(api, online_session["username"])

    await server.kill()
    await server.start()
    new_therapist_socket = await connect_socket({**therapist_auth, "takeControl": False})
    first_presence = await new_therapist_socket.wait_for_payload("presence")
    new_client_socket = await connect_socket(client_auth)
    await new_therapist_socket.emit("control", build_therapist_message("stop"))

    assert first_presence["clientConnected"] is False
    assert await new_client_socket.wait_for_payload("control", type="stop")
    assert get_error(await join_by_code(api, online_session)) == (429, "join_locked")


async def test_shuts_down_on_sigterm_having_logged_only_its_start(server, log_path, therapist_socket, client_socket):
    server.process.terminate()
    await server.process.wait()

    assert await therapist_socket.wait_for_close_code() is None
    assert await client_socket.wait_for_close_code() is None
    assert [line.partition(" INFO ")[2] for line in log_path.read_text().splitlines()] == [
        f"evenside.runner: Starting on {server.url}"
    ]
