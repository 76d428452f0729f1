from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.entitlements.exceptions import TrialUsedError
from evenside.entitlements.models import Entitlement
from evenside.entitlements.purchases import attach_purchase, refresh_purchases
from evenside.entitlements.schemas import EntitlementResponse, EntitlementStatus, PurchaseRequest
from evenside.entitlements.verifier import PurchaseVerifiers

TRIAL_DURATION = timedelta(days=7)
VERIFICATION_INTERVAL = timedelta(hours=24)

NO_ENTITLEMENT = EntitlementResponse(
    status="none", plan=None, expires_at=None, is_trial_available=True, billing_platform=None, will_renew=None
)


async def get_entitlement(
    db_session: AsyncSession, account_id: UUID, verifiers: PurchaseVerifiers, now: datetime
) -> EntitlementResponse:
    """Return the account's entitlement. Verifying stale purchases here finds renewals and refunds with no webhook."""
    entitlements = await list_entitlements(db_session, account_id)
    subscriptions = [entitlement for entitlement in entitlements if entitlement.purchase_id]

    if subscriptions and all(needs_verification(subscription, now) for subscription in subscriptions):
        await refresh_purchases(db_session, subscriptions, verifiers, now)
        entitlements = await list_entitlements(db_session, account_id)

    return summarize_entitlements(entitlements, now)


async def start_trial(db_session: AsyncSession, account_id: UUID, now: datetime) -> EntitlementResponse:
    trial_id = await db_session.scalar(
        insert(Entitlement)
        .values(account_id=account_id, plan="trial", expires_at=now + TRIAL_DURATION)
        .on_conflict_do_nothing()
        .returning(Entitlement.id)
    )
    if trial_id is None:
        raise TrialUsedError

    await db_session.commit()

    return summarize_entitlements(await list_entitlements(db_session, account_id), now)


async def submit_purchase(
    db_session: AsyncSession, account_id: UUID, request: PurchaseRequest, verifiers: PurchaseVerifiers, now: datetime
) -> EntitlementResponse:
    await attach_purchase(db_session, account_id, request, verifiers, now)

    return summarize_entitlements(await list_entitlements(db_session, account_id), now)


async def list_entitlements(db_session: AsyncSession, account_id: UUID) -> Sequence[Entitlement]:
    query = select(Entitlement).where(Entitlement.account_id == account_id).execution_options(populate_existing=True)

    return (await db_session.scalars(query)).all()


def needs_verification(subscription: Entitlement, now: datetime) -> bool:
    assert subscription.verified_at is not None

    return now >= subscription.expires_at or now - subscription.verified_at > VERIFICATION_INTERVAL


def get_status(entitlement: Entitlement, now: datetime) -> EntitlementStatus:
    if not entitlement.is_valid(now):
        return "expired"

    return "trial" if entitlement.plan == "trial" else "active"


def summarize_entitlements(entitlements: Sequence[Entitlement], now: datetime) -> EntitlementResponse:
    """Describe an active subscription, otherwise a running trial, otherwise whatever ended last."""
    if not entitlements:
        return NO_ENTITLEMENT

    current = max(
        entitlements, key=lambda entitlement: (get_status(entitlement, now) == "active", entitlement.expires_at)
    )

    return EntitlementResponse(
        status=get_status(current, now),
        plan=current.plan,
        expires_at=current.expires_at,
        is_trial_available=all(entitlement.plan != "trial" for entitlement in entitlements),
        billing_platform=current.billing_platform,
        will_renew=current.will_renew,
    )
