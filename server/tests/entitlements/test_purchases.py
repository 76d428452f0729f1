from datetime import datetime

import pytest

from evenside.entitlements import verifier
from tests.support.http import get_error


@pytest.mark.parametrize("plan", ["monthly", "yearly"])
async def test_purchase_activates_its_plan(therapist, store, submit_purchase, plan):
    subscription = store.add_subscription(therapist.account_id, plan=plan)

    entitlement = (await submit_purchase(therapist, store, subscription)).json()

    assert datetime.fromisoformat(entitlement.pop("expiresAt")) == subscription.expires_at
    assert entitlement == {
        "status": "active",
        "plan": plan,
        "isTrialAvailable": True,
        "billingPlatform": store.billing_platform,
        "willRenew": True,
    }


async def test_purchase_entitles_another_device_of_the_account(api, sign_in, store, submit_purchase):
    first_device = await sign_in("subscriber@example.com")
    second_device = await sign_in("subscriber@example.com")

    await submit_purchase(first_device, store, store.add_subscription(first_device.account_id))

    assert (await api.post("/sessions", headers=second_device.headers)).status_code == 201


async def test_replayed_purchase_does_not_extend_the_entitlement(
    therapist, store, subscription, submit_purchase, clock
):
    clock.advance(days=10)

    entitlement = (await submit_purchase(therapist, store, subscription)).json()

    assert datetime.fromisoformat(entitlement["expiresAt"]) == subscription.expires_at


async def test_purchase_replayed_after_a_refund_is_expired(therapist, store, subscription, submit_token):
    original_token = store.create_purchase_token(subscription)
    subscription.state = "refunded"

    assert (await submit_token(therapist, store, original_token)).json()["status"] == "expired"


@pytest.mark.parametrize(
    "purchase_token", ["forged", "a.b.c", "..", "x/../2000000001", "2000000001?a", "a" * 3000], ids=range(6)
)
async def test_forged_token_returns_400(therapist, store, submit_token, get_entitlement, purchase_token):
    store.add_subscription(None)

    response = await submit_token(therapist, store, purchase_token)

    assert get_error(response) == (400, "invalid_purchase")
    assert (await get_entitlement(therapist))["status"] == "none"


@pytest.mark.parametrize("purchase_token", ["", "a\x00", "a\n", "a" * 16385], ids=["empty", "nul", "newline", "long"])
async def test_malformed_token_returns_422(therapist, play_store, submit_token, purchase_token):
    assert (await submit_token(therapist, play_store, purchase_token)).status_code == 422


async def test_unknown_product_returns_400(therapist, store, submit_purchase):
    response = await submit_purchase(therapist, store, store.add_subscription(therapist.account_id, plan="weekly"))

    assert response.status_code == 400


@pytest.mark.parametrize("failure", ["disconnect", 200, 401, 429, 500])
async def test_store_failure_returns_503(therapist, store, submit_purchase, get_entitlement, failure):
    store.failure = failure

    response = await submit_purchase(therapist, store, store.add_subscription(therapist.account_id))

    assert get_error(response) == (503, "store_unavailable")
    assert (await get_entitlement(therapist))["status"] == "none"


async def test_store_timeout_returns_503(therapist, store, submit_purchase, monkeypatch):
    monkeypatch.setattr(verifier, "STORE_TIMEOUT_SECONDS", 0.2)
    store.failure = "timeout"

    response = await submit_purchase(therapist, store, store.add_subscription(therapist.account_id))

    assert (response.status_code, response.json()["message"]) == (503, "The store did not respond within 0.2 s.")


async def test_unconfigured_store_returns_503(therapist, store, purchase_verifiers, submit_purchase, get_entitlement):
    purchase_verifiers.clear()

    response = await submit_purchase(therapist, store, store.add_subscription(therapist.account_id))

    assert response.status_code == 503
    assert response.json() == {
        "errorCode": "store_unavailable",
        "message": f"The server has no settings for billingPlatform {store.billing_platform}.",
    }
    assert (await get_entitlement(therapist))["status"] == "none"
