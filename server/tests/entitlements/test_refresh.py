from datetime import datetime, timedelta

import pytest


async def test_store_is_not_called_within_24_hours(therapist, store, subscription, get_entitlement, clock):
    store.request_count = 0
    clock.advance(hours=24)

    await get_entitlement(therapist)

    assert store.request_count == 0


@pytest.mark.parametrize(
    ("state", "extension_days"), [("active", 30), ("grace_period", 16)], ids=["renewal", "grace_period"]
)
async def test_extension_is_found_at_expiry_within_24_hours_of_a_verification(
    therapist, subscription, get_entitlement, clock, state, extension_days
):
    clock.advance(days=29, hours=23)
    await get_entitlement(therapist)
    subscription.state = state
    subscription.expires_at += timedelta(days=extension_days)
    clock.advance(hours=2)

    entitlement = await get_entitlement(therapist)

    assert entitlement["status"] == "active"
    assert datetime.fromisoformat(entitlement["expiresAt"]) == subscription.expires_at


async def test_cancelled_subscription_stays_active_without_renewal(therapist, subscription, get_entitlement, clock):
    subscription.state = "cancelled"
    clock.advance(hours=25)

    entitlement = await get_entitlement(therapist)

    assert (entitlement["status"], entitlement["willRenew"]) == ("active", False)


@pytest.mark.parametrize("state", ["expired", "on_hold", "cancelled"])
async def test_unpaid_subscription_expires(therapist, subscription, get_entitlement, clock, state):
    subscription.state = state
    clock.advance(days=31)

    entitlement = await get_entitlement(therapist)

    assert (entitlement["status"], entitlement["plan"]) == ("expired", "monthly")


async def test_refund_expires_the_entitlement_before_the_period_ends(therapist, subscription, get_entitlement, clock):
    subscription.state = "refunded"
    clock.advance(hours=25)

    entitlement = await get_entitlement(therapist)

    assert entitlement["status"] == "expired"
    assert datetime.fromisoformat(entitlement["expiresAt"]) <= clock()


async def test_recovered_payment_reactivates_the_subscription(therapist, subscription, get_entitlement, clock):
    subscription.state = "on_hold"
    clock.advance(days=31)
    await get_entitlement(therapist)

    subscription.state = "active"
    subscription.expires_at += timedelta(days=30)

    assert (await get_entitlement(therapist))["status"] == "active"


async def test_plan_change_is_found(therapist, subscription, get_entitlement, clock):
    subscription.plan = "yearly"
    clock.advance(hours=25)

    assert (await get_entitlement(therapist))["plan"] == "yearly"


async def test_new_purchase_takes_precedence_over_a_refunded_one(therapist, store, subscription, submit_purchase):
    subscription.state = "refunded"
    await submit_purchase(therapist, store, subscription)

    response = await submit_purchase(therapist, store, store.add_subscription(therapist.account_id, plan="yearly"))

    assert (response.json()["status"], response.json()["plan"]) == ("active", "yearly")


@pytest.mark.parametrize("failure", ["disconnect", 401, 500])
async def test_store_failure_expires_no_one(therapist, store, subscription, get_entitlement, clock, failure):
    store.failure = failure
    clock.advance(days=31)

    assert (await get_entitlement(therapist))["status"] == "active"


async def test_expiry_is_found_when_the_store_is_reachable_again(
    therapist, store, subscription, get_entitlement, clock
):
    store.failure = "disconnect"
    subscription.state = "expired"
    clock.advance(days=31)
    await get_entitlement(therapist)

    store.failure = None

    assert (await get_entitlement(therapist))["status"] == "expired"


async def test_purchase_that_the_store_rejects_lasts_until_its_expiry(
    therapist, store, subscription, get_entitlement, clock
):
    store.failure = {"appStore": 400, "playStore": 410}[store.billing_platform]

    clock.advance(days=29)
    assert (await get_entitlement(therapist))["status"] == "active"

    clock.advance(days=2)
    assert (await get_entitlement(therapist))["status"] == "expired"
