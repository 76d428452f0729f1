import asyncio
import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import settings
from schemathesis import checks

from dev.fake_purchase_verifier import create_fake_purchase_verifiers
from evenside.api import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


@pytest.fixture
def purchase_verifiers():
    return create_fake_purchase_verifiers()


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_api().openapi(), "Run `npm run generate:api`."


@schema.parametrize()
@settings(max_examples=15)
async def test_gives_only_declared_responses(case, server_url, therapist, online_session):
    # The server runs on this event loop, so the blocking call needs another thread.
    response = await asyncio.to_thread(case.call, base_url=server_url, headers=therapist.headers)

    case.validate_response(
        response,
        checks=[
            checks.not_a_server_error,
            checks.status_code_conformance,
            checks.content_type_conformance,
            checks.response_headers_conformance,
            checks.response_schema_conformance,
        ],
    )
