import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from evenside.entitlements.exceptions import StoreUnavailableError
from evenside.entitlements.schemas import BillingPlatform, PaidPlan

# A verification and an acknowledgement together must fit in the app's 10 s request timeout.
STORE_TIMEOUT_SECONDS = 4.5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VerifiedPurchase:
    """The current state of a subscription, as its store reports it."""

    billing_platform: BillingPlatform
    # Constant across renewals.
    purchase_id: str
    # The account id that the app passed to the store at the time of purchase.
    buyer_account_id: UUID | None
    plan: PaidPlan
    expires_at: datetime
    is_active: bool
    will_renew: bool
    # Set while the store waits for confirmation that the purchase was delivered.
    acknowledge: Callable[[], Awaitable[None]] | None = None


class PurchaseVerifier(Protocol):
    """Both methods raise InvalidPurchaseError or StoreUnavailableError."""

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        """Return the subscription that a device's `purchase_token` proves."""

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        """Return the current state of a subscription that was verified before."""


PurchaseVerifiers = Mapping[BillingPlatform, PurchaseVerifier]


def get_verifier(purchase_verifiers: PurchaseVerifiers, billing_platform: BillingPlatform) -> PurchaseVerifier:
    if billing_platform not in purchase_verifiers:
        raise StoreUnavailableError(f"The server has no settings for billingPlatform {billing_platform}.")

    return purchase_verifiers[billing_platform]


@asynccontextmanager
async def guard_store_call() -> AsyncIterator[None]:
    """Apply the timeout and log an outage, which a refresh hides from the app."""
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            yield
    except (TimeoutError, StoreUnavailableError) as error:
        message = str(error) or f"The store did not respond within {STORE_TIMEOUT_SECONDS} s."
        logger.warning(message)
        raise StoreUnavailableError(message) from error


def parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value or "")
    except ValueError:
        return None
