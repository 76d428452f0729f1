import jwt
import pytest

from tests.support.http import get_error


@pytest.fixture
def subscription(therapist, app_store):
    """A subscription that the server has not seen yet."""
    return app_store.add_subscription(therapist.account_id)


async def test_sandbox_purchase_is_verified_and_refreshed_in_the_sandbox(
    therapist, app_store, subscription, submit_purchase, get_entitlement, clock
):
    app_store.environment = "Sandbox"

    assert (await submit_purchase(therapist, app_store, subscription)).json()["status"] == "active"

    subscription.state = "expired"
    clock.advance(days=31)
    assert (await get_entitlement(therapist))["status"] == "expired"


async def test_transaction_signed_under_another_root_returns_400(therapist, app_store, subscription, submit_token):
    token = app_store.create_chain().sign_payload(app_store.describe_transaction(subscription))

    assert (await submit_token(therapist, app_store, token)).status_code == 400


async def test_transaction_with_a_modified_payload_returns_400(therapist, app_store, subscription, submit_token):
    header, _, signature = app_store.create_purchase_token(subscription).split(".")
    _, payload, _ = app_store.create_purchase_token(subscription, productId="evenside_yearly").split(".")

    assert (await submit_token(therapist, app_store, f"{header}.{payload}.{signature}")).status_code == 400


@pytest.mark.parametrize("environment", ["Production", "Xcode", "LocalTesting"])
async def test_unsigned_transaction_returns_400(therapist, app_store, subscription, submit_token, environment):
    token = jwt.encode({**app_store.describe_transaction(subscription), "environment": environment}, None, "none")

    assert (await submit_token(therapist, app_store, token)).status_code == 400


async def test_transaction_of_another_app_returns_400(therapist, app_store, subscription, submit_token):
    token = app_store.create_purchase_token(subscription, bundleId="com.example.other")

    assert (await submit_token(therapist, app_store, token)).status_code == 400


async def test_revoked_certificate_returns_400(therapist, app_store, subscription, submit_purchase):
    app_store.chain.is_revoked = True

    assert (await submit_purchase(therapist, app_store, subscription)).status_code == 400


async def test_unavailable_ocsp_responder_returns_503(therapist, app_store, subscription, submit_purchase):
    app_store.is_ocsp_available = False

    response = await submit_purchase(therapist, app_store, subscription)

    assert get_error(response) == (503, "store_unavailable")


async def test_response_signed_under_a_new_root_expires_no_one(
    therapist, app_store, subscription, submit_purchase, get_entitlement, clock
):
    await submit_purchase(therapist, app_store, subscription)
    app_store.chain = app_store.create_chain()
    clock.advance(days=31)

    assert (await get_entitlement(therapist))["status"] == "active"
