from typing import Annotated

from fastapi import Depends, Request

from evenside.auth.dependencies import CurrentAccount
from evenside.dependencies import DbSession, Now
from evenside.entitlements.dependencies import AppPurchaseVerifiers
from evenside.entitlements.service import get_entitlement
from evenside.online_sessions.changes import ChangeListener
from evenside.online_sessions.exceptions import EntitlementRequiredError


async def get_change_listener(request: Request) -> ChangeListener:
    on_change: ChangeListener = request.app.state.on_online_session_change

    return on_change


AppChangeListener = Annotated[ChangeListener, Depends(get_change_listener)]


async def require_entitlement(
    account: CurrentAccount, db_session: DbSession, purchase_verifiers: AppPurchaseVerifiers, now: Now
) -> None:
    entitlement = await get_entitlement(db_session, account.id, purchase_verifiers, now)
    if not entitlement.is_entitled:
        raise EntitlementRequiredError
