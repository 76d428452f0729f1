from fastapi import APIRouter

from evenside.accounts import service
from evenside.accounts.schemas import AccountResponse, AccountUpdate
from evenside.auth.dependencies import CurrentAccount
from evenside.dependencies import AppContext, DbSession
from evenside.exceptions import UnauthorizedError, describe_errors
from evenside.online_sessions.dependencies import AppChangeListener

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(UnauthorizedError))


@router.get("")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account)


@router.patch("")
async def update_account(body: AccountUpdate, account: CurrentAccount, db_session: DbSession) -> AccountResponse:
    await service.update_account(db_session, account, body)

    return AccountResponse.model_validate(account)


@router.delete("", status_code=204)
async def delete_account(
    account: CurrentAccount, context: AppContext, db_session: DbSession, on_change: AppChangeListener
) -> None:
    """Delete the account with all its data, and end its open online session."""
    await service.delete_account(context, db_session, on_change, account)
