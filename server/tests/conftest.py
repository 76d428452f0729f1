import asyncio
from functools import partial

import aiohttp
import hypothesis
import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import create_test_database
from evenside.app import create_app
from evenside.config import Settings
from evenside.database import Base, create_engine
from evenside.migrations import upgrade_database
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.http import create_http_client, join_by_code, open_online_session, serve_app, sign_in_therapist
from tests.support.smtp import SmtpInbox
from tests.support.sockets import RecordingSocket, build_therapist_auth

hypothesis.settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_test_database() as database_url:
        await asyncio.to_thread(upgrade_database, database_url)
        yield database_url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def db_session(engine):
    async with AsyncSession(engine, expire_on_commit=False) as db_session:
        for table in Base.metadata.sorted_tables:
            await db_session.execute(table.delete())

        await db_session.commit()
        yield db_session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def smtp_inbox():
    inbox = SmtpInbox()
    create_protocol = partial(SMTP, inbox, hostname="localhost")
    async with await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0) as listener:
        inbox.port = listener.sockets[0].getsockname()[1]
        yield inbox


@pytest.fixture
def purchase_verifiers():
    return {}


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(database_url, setting_overrides):
    defaults = {
        "database_url": database_url,
        "secret_key": "test-secret-key-of-32-characters",
        "site_url": "https://site.example.com",
        "redis_url": None,
        "bcrypt_rounds": 4,
        # The fake clock decides timeouts. A short one only makes the connection monitor run more often.
        "heartbeat_timeout_seconds": 3,
    }

    return Settings(**defaults | setting_overrides)


@pytest.fixture
async def server_url(db_session, settings, mailer, purchase_verifiers, clock):
    async with serve_app(create_app(settings, mailer, purchase_verifiers, get_now=clock), settings) as server_url:
        yield server_url


@pytest.fixture
async def api(server_url):
    async with create_http_client(server_url) as http_client:
        yield http_client


@pytest.fixture
def sign_in(api, mailer):
    return partial(sign_in_therapist, api, mailer)


@pytest.fixture
async def therapist(sign_in):
    return await sign_in()


@pytest.fixture
async def online_session(api, therapist):
    return await open_online_session(api, therapist)


@pytest.fixture
def therapist_auth(therapist, online_session):
    return build_therapist_auth(therapist, online_session)


@pytest.fixture
async def client_auth(api, online_session):
    return (await join_by_code(api, online_session)).raise_for_status().json()


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_socket(auth, url=server_url, **headers):
        socket = RecordingSocket(http_session)
        sockets.append(socket)
        await socket.connect(url, auth, headers)

        return socket

    async with aiohttp.ClientSession() as http_session:
        yield connect_socket
        await asyncio.gather(*(socket.disconnect() for socket in sockets))


@pytest.fixture
async def therapist_socket(connect_socket, therapist_auth):
    socket = await connect_socket(therapist_auth)
    await socket.wait_for_payload("presence")

    return socket


@pytest.fixture
def client_server_url(server_url):
    return server_url


@pytest.fixture
async def client_socket(connect_socket, client_auth, client_server_url, therapist_socket):
    socket = await connect_socket(client_auth, client_server_url)
    await socket.wait_for_payload("presence")
    await therapist_socket.wait_for_payload("presence", clientConnected=True)

    return socket
