"""Keeps entitlement rows in step with the stores."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.accounts.models import TherapistAccount
from evenside.entitlements.exceptions import InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
from evenside.entitlements.models import Entitlement
from evenside.entitlements.schemas import PurchaseRequest
from evenside.entitlements.verifier import PurchaseVerifiers, VerifiedPurchase, get_verifier, guard_store_call


async def attach_purchase(
    db_session: AsyncSession, account_id: UUID, request: PurchaseRequest, verifiers: PurchaseVerifiers, now: datetime
) -> None:
    # Return the connection to the pool while the store responds.
    await db_session.commit()
    async with guard_store_call():
        purchase = await get_verifier(verifiers, request.billing_platform).verify_purchase(request.purchase_token)

    if await deliver_purchase(db_session, account_id, purchase, now) != account_id:
        raise PurchaseInUseError


async def refresh_purchases(
    db_session: AsyncSession, entitlements: Sequence[Entitlement], verifiers: PurchaseVerifiers, now: datetime
) -> None:
    """Update `entitlements` from their stores. One whose store is unavailable stays as it is."""
    await db_session.commit()
    purchases = await asyncio.gather(*(refetch_purchase(entitlement, verifiers, now) for entitlement in entitlements))

    for entitlement, purchase in zip(entitlements, purchases, strict=True):
        if purchase:
            with suppress(StoreUnavailableError):
                await deliver_purchase(db_session, entitlement.account_id, purchase, now)

    await db_session.commit()


async def refetch_purchase(
    entitlement: Entitlement, verifiers: PurchaseVerifiers, now: datetime
) -> VerifiedPurchase | None:
    """Return None if the store has no answer. If it no longer knows the purchase, end `entitlement` on time."""
    assert entitlement.billing_platform is not None
    assert entitlement.purchase_id is not None

    try:
        async with guard_store_call():
            return await get_verifier(verifiers, entitlement.billing_platform).fetch_purchase(entitlement.purchase_id)
    except StoreUnavailableError:
        return None
    except InvalidPurchaseError:
        # Google Play drops a purchase token 60 days after its expiry.
        if now >= entitlement.expires_at:
            entitlement.is_purchase_active = False

        return None


async def deliver_purchase(
    db_session: AsyncSession, account_id: UUID, purchase: VerifiedPurchase, now: datetime
) -> UUID:
    """Save `purchase`, then acknowledge it, and return its owner's account id.

    The owner is the first that exists of: the buyer, the account that already holds the purchase, and `account_id`.
    """
    buyer_id = select(TherapistAccount.id).where(TherapistAccount.id == purchase.buyer_account_id).scalar_subquery()
    # Google Play can still report a subscription as cancelled after its last period has ended.
    is_active = purchase.is_active and (purchase.will_renew or now < purchase.expires_at)
    state = {
        "plan": purchase.plan,
        "expires_at": purchase.expires_at if is_active else min(purchase.expires_at, now),
        "is_purchase_active": is_active,
        "will_renew": purchase.will_renew,
        "verified_at": now,
    }
    result = await db_session.execute(
        insert(Entitlement)
        .values(
            billing_platform=purchase.billing_platform,
            purchase_id=purchase.purchase_id,
            account_id=func.coalesce(buyer_id, account_id),
            **state,
        )
        .on_conflict_do_update(
            index_elements=[Entitlement.billing_platform, Entitlement.purchase_id],
            set_={"account_id": func.coalesce(buyer_id, Entitlement.account_id), **state},
        )
        .returning(Entitlement.account_id)
    )
    owner_id = result.scalar_one()
    await db_session.commit()

    if purchase.acknowledge:
        async with guard_store_call():
            await purchase.acknowledge()

    return owner_id
