from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from evenside.accounts.models import TherapistAccount
from evenside.auth.auth_sessions import get_auth_session
from evenside.auth.models import AuthSession
from evenside.dependencies import AppContext, DbSession
from evenside.exceptions import UnauthorizedError

bearer_scheme = HTTPBearer(scheme_name="accessToken", auto_error=False)


async def get_current_auth_session(
    context: AppContext,
    db_session: DbSession,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthSession:
    if authorization is None:
        raise UnauthorizedError

    return await get_auth_session(context, db_session, authorization.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_account(auth_session: CurrentAuthSession) -> TherapistAccount:
    return auth_session.account


CurrentAccount = Annotated[TherapistAccount, Depends(get_current_account)]
