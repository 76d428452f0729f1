import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.http import get_error


@pytest.fixture
def start_trial(api, therapist):
    return lambda: api.post("/entitlement/trial", headers=therapist.headers)


async def test_new_account_has_status_none(therapist, get_entitlement):
    assert await get_entitlement(therapist) == {
        "status": "none",
        "plan": None,
        "expiresAt": None,
        "isTrialAvailable": True,
        "billingPlatform": None,
        "willRenew": None,
    }


async def test_trial_lasts_seven_days(start_trial, clock):
    entitlement = (await start_trial()).json()

    assert (entitlement["status"], entitlement["plan"], entitlement["isTrialAvailable"]) == ("trial", "trial", False)
    assert datetime.fromisoformat(entitlement["expiresAt"]) == clock() + timedelta(days=7)


async def test_trial_expires_at_its_expiry_time(start_trial, therapist, get_entitlement, clock):
    await start_trial()

    clock.advance(days=7, seconds=-1)
    assert (await get_entitlement(therapist))["status"] == "trial"

    clock.advance(seconds=1)
    assert (await get_entitlement(therapist))["status"] == "expired"


async def test_second_trial_returns_409(start_trial, clock):
    await start_trial()
    clock.advance(days=8)

    response = await start_trial()

    assert get_error(response) == (409, "trial_used")


async def test_parallel_requests_start_one_trial(start_trial):
    responses = await asyncio.gather(*(start_trial() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_subscription_takes_precedence_over_a_trial_that_ends_later(
    start_trial, therapist, subscription, get_entitlement, clock
):
    clock.advance(days=28)
    await start_trial()

    assert (await get_entitlement(therapist))["plan"] == "monthly"


async def test_refund_leaves_the_rest_of_the_trial(start_trial, therapist, subscription, get_entitlement, clock):
    await start_trial()
    subscription.state = "refunded"
    clock.advance(days=2)

    assert (await get_entitlement(therapist))["status"] == "trial"
