import asyncio

import pytest

from tests.support.http import get_error


@pytest.fixture
async def other_therapist(sign_in):
    return await sign_in("other@example.com")


async def test_purchase_of_another_account_returns_409(
    therapist, other_therapist, store, subscription, submit_purchase, get_entitlement
):
    response = await submit_purchase(other_therapist, store, subscription)

    assert get_error(response) == (409, "purchase_in_use")
    assert (await get_entitlement(other_therapist))["status"] == "none"
    assert (await get_entitlement(therapist))["status"] == "active"


async def test_undelivered_purchase_attaches_to_its_buyer_when_another_account_submits_it(
    therapist, other_therapist, store, submit_purchase, get_entitlement
):
    response = await submit_purchase(other_therapist, store, store.add_subscription(therapist.account_id))

    assert response.status_code == 409
    assert (await get_entitlement(therapist))["status"] == "active"


async def test_parallel_submissions_attach_a_purchase_without_a_buyer_to_one_account(
    therapist, other_therapist, store, submit_purchase
):
    subscription = store.add_subscription(None)

    responses = await asyncio.gather(
        submit_purchase(therapist, store, subscription), submit_purchase(other_therapist, store, subscription)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_restore_after_account_deletion_attaches_to_the_new_account(
    api, therapist, other_therapist, store, subscription, submit_purchase, get_entitlement, clock
):
    await api.delete("/account", headers=therapist.headers)

    assert (await submit_purchase(other_therapist, store, subscription)).json()["status"] == "active"

    clock.advance(days=2)
    assert (await get_entitlement(other_therapist))["status"] == "active"


async def test_restored_purchase_returns_409_to_a_third_account(
    api, sign_in, therapist, other_therapist, store, subscription, submit_purchase
):
    await api.delete("/account", headers=therapist.headers)
    await submit_purchase(other_therapist, store, subscription)

    response = await submit_purchase(await sign_in("third@example.com"), store, subscription)

    assert response.status_code == 409


async def test_subscription_bought_again_by_another_account_moves_to_that_account(
    therapist, other_therapist, app_store, submit_purchase, get_entitlement
):
    subscription = app_store.add_subscription(therapist.account_id, state="expired")
    await submit_purchase(therapist, app_store, subscription)

    subscription.state = "active"
    subscription.account_id = str(other_therapist.account_id)

    assert (await get_entitlement(therapist))["status"] == "none"
    assert (await get_entitlement(other_therapist))["status"] == "active"
