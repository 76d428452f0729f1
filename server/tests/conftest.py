import asyncio
from collections import ChainMap
from functools import partial
from types import SimpleNamespace

import aiohttp
import hypothesis
import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import create_test_database
from evenside.config import Settings
from evenside.database import Base, create_engine
from evenside.hashing import SecretHasher
from evenside.migrations import upgrade_database
from tests.support.database_proxy import DatabaseProxy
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


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-32-characters",
        site_url="https://site.example.com",
        redis_url=None,
        host="127.0.0.1",
        port=0,
        bcrypt_rounds=4,
    )


@pytest.fixture(scope="session")
async def shared_server(settings):
    """One server for most tests. The fixtures below reset its database and fakes for each."""
    server = SimpleNamespace(clock=FakeClock(), mailer=FakeMailer(), purchase_verifiers=ChainMap())
    async with serve_app(settings, server.mailer, server.purchase_verifiers, server.clock) as server.url:
        yield server


@pytest.fixture
def clock(shared_server):
    shared_server.clock.reset()

    return shared_server.clock


@pytest.fixture
def mailer(shared_server):
    shared_server.mailer.reset()

    return shared_server.mailer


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
def server_url(shared_server, db_session, clock, mailer, purchase_verifiers):
    shared_server.purchase_verifiers.maps = [purchase_verifiers]

    return shared_server.url


@pytest.fixture
async def database_proxy(database_url, db_session):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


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


@pytest.fixture
def compared_hashes(monkeypatch):
    """The stored hashes that the server has compared a secret with."""
    hashes = []
    verify_secret = SecretHasher.verify_secret

    async def record_comparison(hasher, secret, secret_hash):
        if secret_hash:
            hashes.append(secret_hash)

        return await verify_secret(hasher, secret, secret_hash)

    monkeypatch.setattr(SecretHasher, "verify_secret", record_comparison)

    return hashes
