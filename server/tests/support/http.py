import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
import uvicorn

from evenside.app import create_app
from evenside.runner import create_uvicorn_config
from tests.support.fakes import extract_code
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@dataclass
class Therapist:
    account_id: UUID
    access_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


@asynccontextmanager
async def serve_app(settings, mailer, purchase_verifiers, clock):
    """Serve the application on a free loopback port of this process, and yield its URL."""
    app = create_app(settings, mailer, purchase_verifiers, get_now=clock)
    server = uvicorn.Server(create_uvicorn_config(app, settings))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


def create_http_client(server_url):
    # The server speaks plain HTTP, and loading a CA bundle would slow every test.
    return httpx.AsyncClient(base_url=server_url, timeout=TIMEOUT_SECONDS, trust_env=False, verify=False)


def get_error(response):
    return response.status_code, response.json()["errorCode"]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def request_code(api, email="therapist@example.com", locale="en"):
    return await api.post("/auth/code", json={"email": email, "locale": locale})


async def verify_code(api, code, email="therapist@example.com", headers=None):
    return await api.post("/auth/verify", json={"email": email, "code": code}, headers=headers)


async def sign_in_therapist(api, mailer, email="therapist@example.com"):
    (await request_code(api, email)).raise_for_status()
    body = (await verify_code(api, extract_code(mailer.messages[-1]), email)).raise_for_status().json()

    return Therapist(UUID(body["account"]["id"]), body["accessToken"])


async def open_online_session(api, therapist):
    await api.post("/entitlement/trial", headers=therapist.headers)

    return (await api.post("/sessions", headers=therapist.headers)).raise_for_status().json()


async def post_join(api, device_id=None, **credentials):
    return await api.post("/sessions/join", json={"clientDeviceId": str(device_id or uuid4()), **credentials})


async def join_by_code(api, online_session, device_id=None):
    return await post_join(api, device_id, joinCode=online_session["joinCode"])


async def join_by_password(api, online_session, device_id=None):
    return await post_join(api, device_id, username=online_session["username"], password=online_session["password"])


async def send_wrong_passwords(api, username, attempt_count=5):
    return [await post_join(api, username=username, password="WRONG") for _ in range(attempt_count)]


async def end_session(api, therapist, online_session):
    return await api.delete(f"/sessions/{online_session['id']}", headers=therapist.headers)
