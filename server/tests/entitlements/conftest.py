import pytest

from evenside.entitlements.config import StoreSettings
from evenside.entitlements.stores import create_purchase_verifiers
from tests.entitlements.mock_app_store import MockAppStore
from tests.entitlements.mock_play_store import MockPlayStore
from tests.entitlements.mock_store import LoopbackTransport


@pytest.fixture
async def app_store(clock):
    mock_store = MockAppStore(clock)
    async with mock_store.server:
        yield mock_store


@pytest.fixture
async def play_store(clock):
    mock_store = MockPlayStore(clock)
    async with mock_store.server:
        yield mock_store


@pytest.fixture(params=["appStore", "playStore"])
def store(request, app_store, play_store):
    return {"appStore": app_store, "playStore": play_store}[request.param]


@pytest.fixture
async def purchase_verifiers(app_store, play_store, tmp_path, monkeypatch):
    """The production verifiers. The OCSP and OAuth URLs in their certificates and key file are loopback too."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    settings = StoreSettings(**app_store.write_settings(tmp_path), **play_store.write_settings(tmp_path))

    async with LoopbackTransport(app_store, play_store) as transport:
        yield create_purchase_verifiers(settings, transport)


@pytest.fixture
def submit_token(api):
    async def submit(therapist, store, purchase_token):
        body = {"billingPlatform": store.billing_platform, "purchaseToken": purchase_token}

        return await api.post("/entitlement/purchases", json=body, headers=therapist.headers)

    return submit


@pytest.fixture
def submit_purchase(submit_token):
    async def submit(therapist, store, subscription):
        return await submit_token(therapist, store, store.create_purchase_token(subscription))

    return submit


@pytest.fixture
def get_entitlement(api):
    async def get(therapist):
        response = await api.get("/entitlement", headers=therapist.headers)

        return response.raise_for_status().json()

    return get


@pytest.fixture
async def subscription(therapist, store, submit_purchase):
    """A monthly subscription of `therapist` that the server has accepted."""
    subscription = store.add_subscription(therapist.account_id)
    (await submit_purchase(therapist, store, subscription)).raise_for_status()

    return subscription
