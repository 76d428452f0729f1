from fastapi import APIRouter

from evenside.accounts.schemas import AccountResponse
from evenside.auth.auth_sessions import revoke_auth_session
from evenside.auth.dependencies import CurrentAuthSession
from evenside.auth.schemas import SignInCodeRequest, SignInRequest, SignInResponse
from evenside.auth.service import sign_in
from evenside.auth.sign_in_codes import InvalidCodeError, send_sign_in_code
from evenside.dependencies import AppContext, DbSession
from evenside.entitlements.dependencies import AppPurchaseVerifiers
from evenside.entitlements.service import get_entitlement
from evenside.exceptions import RateLimitedError, UnauthorizedError, describe_errors
from evenside.mail.mailer import MailUnavailableError
from evenside.rate_limits.dependencies import RemoteAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204, responses=describe_errors(RateLimitedError, MailUnavailableError))
async def request_sign_in_code(
    body: SignInCodeRequest, context: AppContext, db_session: DbSession, remote_address: RemoteAddress
) -> None:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    await send_sign_in_code(context, db_session, body.email, body.locale, remote_address)


@router.post("/verify", responses=describe_errors(InvalidCodeError, RateLimitedError))
async def verify_sign_in_code(
    body: SignInRequest,
    context: AppContext,
    db_session: DbSession,
    remote_address: RemoteAddress,
    purchase_verifiers: AppPurchaseVerifiers,
) -> SignInResponse:
    """Exchange a sign-in code for an access token. The first sign-in creates the account."""
    account, access_token = await sign_in(context, db_session, body.email, body.code, remote_address)

    return SignInResponse(
        access_token=access_token,
        account=AccountResponse.model_validate(account),
        entitlement=await get_entitlement(db_session, account.id, purchase_verifiers, context.get_now()),
    )


@router.post("/sign-out", status_code=204, responses=describe_errors(UnauthorizedError))
async def sign_out(auth_session: CurrentAuthSession, db_session: DbSession) -> None:
    """Revoke this device's access token."""
    await revoke_auth_session(db_session, auth_session.id)
