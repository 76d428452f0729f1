import logging

import pytest

from tests.support.http import get_error


@pytest.fixture
def subscription(therapist, play_store):
    """A subscription that the server has not seen yet."""
    return play_store.add_subscription(therapist.account_id)


async def test_accepted_purchase_is_acknowledged(therapist, play_store, subscription, submit_purchase):
    await submit_purchase(therapist, play_store, subscription)

    assert subscription.is_acknowledged


async def test_acknowledged_purchase_is_not_acknowledged_again(therapist, play_store, subscription, submit_purchase):
    subscription.is_acknowledged = True

    await submit_purchase(therapist, play_store, subscription)

    assert play_store.request_count == 1


async def test_failed_acknowledgement_returns_503_and_keeps_the_entitlement(
    therapist, play_store, subscription, submit_purchase, get_entitlement
):
    play_store.is_acknowledgement_available = False

    assert (await submit_purchase(therapist, play_store, subscription)).status_code == 503
    assert (await get_entitlement(therapist))["status"] == "active"


async def test_refresh_repeats_a_failed_acknowledgement(
    therapist, play_store, subscription, submit_purchase, get_entitlement, clock
):
    play_store.is_acknowledgement_available = False
    await submit_purchase(therapist, play_store, subscription)
    play_store.is_acknowledgement_available = True
    clock.advance(hours=25)

    await get_entitlement(therapist)

    assert subscription.is_acknowledged


async def test_pending_payment_is_neither_accepted_nor_acknowledged(
    therapist, play_store, subscription, submit_purchase
):
    subscription.state = "pending"

    assert (await submit_purchase(therapist, play_store, subscription)).status_code == 400
    assert not subscription.is_acknowledged


async def test_paused_subscription_is_expired(therapist, play_store, subscription, submit_purchase):
    subscription.state = "paused"

    assert (await submit_purchase(therapist, play_store, subscription)).json()["status"] == "expired"


async def test_access_token_is_reused(therapist, play_store, subscription, submit_purchase):
    await submit_purchase(therapist, play_store, subscription)
    await submit_purchase(therapist, play_store, subscription)

    assert play_store.access_token_count == 1


async def test_revoked_service_account_key_returns_503(therapist, play_store, subscription, submit_purchase):
    play_store.is_key_revoked = True

    response = await submit_purchase(therapist, play_store, subscription)

    assert get_error(response) == (503, "store_unavailable")


async def test_failure_is_logged_without_the_purchase_token(
    therapist, play_store, subscription, submit_purchase, caplog
):
    caplog.set_level(logging.INFO)
    play_store.failure = 500

    await submit_purchase(therapist, play_store, subscription)

    server_messages = [record.getMessage() for record in caplog.records if not record.name.startswith("aiohttp")]
    assert "Google Play returned 500 and no subscription." in server_messages
    assert subscription.id not in str(server_messages)
