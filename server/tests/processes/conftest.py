"""These tests run the production entry point in child processes, with real SMTP and the system clock."""

import pytest

from dev.server_process import build_production_environment, create_python_server


@pytest.fixture
def mailer(smtp_inbox):
    return smtp_inbox


@pytest.fixture
def environment(database_proxy, smtp_inbox):
    return build_production_environment(database_proxy.url, smtp_inbox.port) | {"BCRYPT_ROUNDS": "4"}


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
async def server(environment, log_path):
    with log_path.open("wb") as log_file:
        async with create_python_server("evenside", environment, log_file) as server:
            yield server


@pytest.fixture
def server_url(server):
    return server.url
