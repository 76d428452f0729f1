from fastapi import APIRouter

from evenside.auth.dependencies import CurrentAccount
from evenside.dependencies import DbSession, Now
from evenside.entitlements import service
from evenside.entitlements.dependencies import AppPurchaseVerifiers
from evenside.entitlements.exceptions import (
    InvalidPurchaseError,
    PurchaseInUseError,
    StoreUnavailableError,
    TrialUsedError,
)
from evenside.entitlements.schemas import EntitlementResponse, PurchaseRequest
from evenside.exceptions import UnauthorizedError, describe_errors

router = APIRouter(prefix="/entitlement", tags=["entitlement"])


@router.get("", responses=describe_errors(UnauthorizedError))
async def get_entitlement(
    db_session: DbSession, account: CurrentAccount, verifiers: AppPurchaseVerifiers, now: Now
) -> EntitlementResponse:
    """Return the entitlement, after verifying a purchase that is past its expiry or was verified over 24 h ago."""
    return await service.get_entitlement(db_session, account.id, verifiers, now)


@router.post("/trial", responses=describe_errors(UnauthorizedError, TrialUsedError))
async def start_trial(db_session: DbSession, account: CurrentAccount, now: Now) -> EntitlementResponse:
    """Start the account's one 7-day trial."""
    return await service.start_trial(db_session, account.id, now)


@router.post(
    "/purchases",
    responses=describe_errors(UnauthorizedError, InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError),
)
async def submit_purchase(
    body: PurchaseRequest, db_session: DbSession, account: CurrentAccount, verifiers: AppPurchaseVerifiers, now: Now
) -> EntitlementResponse:
    """Verify a purchase with its store and attach it to the account. Idempotent."""
    return await service.submit_purchase(db_session, account.id, body, verifiers, now)
