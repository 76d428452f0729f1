from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from evenside.auth.dependencies import CurrentAccount
from evenside.dependencies import AppContext, DbSession
from evenside.exceptions import RateLimitedError, UnauthorizedError, describe_errors
from evenside.online_sessions import join, service
from evenside.online_sessions.dependencies import AppChangeListener, require_entitlement
from evenside.online_sessions.exceptions import (
    EntitlementRequiredError,
    InvalidCredentialsError,
    JoinLockedError,
    SessionAlreadyOpenError,
    SessionEndedError,
    SessionExpiredError,
    SessionInUseError,
    SessionNotFoundError,
)
from evenside.online_sessions.schemas import JoinDetailsResponse, JoinRequest, JoinResponse, OnlineSessionResponse
from evenside.rate_limits.dependencies import RemoteAddress

router = APIRouter(prefix="/sessions", tags=["sessions"])

OnlineSessionId = Annotated[UUID, Path(alias="id")]


@router.post(
    "",
    status_code=201,
    dependencies=[Depends(require_entitlement)],
    responses=describe_errors(UnauthorizedError, EntitlementRequiredError, SessionAlreadyOpenError),
)
async def create_session(account: CurrentAccount, context: AppContext, db_session: DbSession) -> JoinDetailsResponse:
    return await service.create_session(context, db_session, account.id)


@router.get("/current", responses=describe_errors(UnauthorizedError, SessionNotFoundError))
async def get_current_session(
    account: CurrentAccount, context: AppContext, db_session: DbSession
) -> OnlineSessionResponse:
    return await service.get_current_session(context, db_session, account.id)


@router.post(
    "/join",
    responses=describe_errors(
        InvalidCredentialsError,
        SessionInUseError,
        SessionEndedError,
        SessionExpiredError,
        JoinLockedError,
        RateLimitedError,
    ),
)
async def join_session(
    body: JoinRequest,
    context: AppContext,
    db_session: DbSession,
    on_change: AppChangeListener,
    remote_address: RemoteAddress,
) -> JoinResponse:
    """Acquire the client lease. The session's state is revealed only to valid credentials."""
    return await join.join_session(context, db_session, on_change, body, remote_address)


@router.post(
    "/{id}/credentials",
    responses=describe_errors(UnauthorizedError, SessionNotFoundError, SessionEndedError, SessionExpiredError),
)
async def replace_session_credentials(
    online_session_id: OnlineSessionId,
    account: CurrentAccount,
    context: AppContext,
    db_session: DbSession,
    on_change: AppChangeListener,
) -> JoinDetailsResponse:
    """Replace the join code, username and password, clear a lockout and disconnect the client."""
    return await service.replace_credentials(context, db_session, on_change, account.id, online_session_id)


@router.delete("/{id}", status_code=204, responses=describe_errors(UnauthorizedError, SessionNotFoundError))
async def end_session(
    online_session_id: OnlineSessionId, account: CurrentAccount, db_session: DbSession, on_change: AppChangeListener
) -> None:
    """End the session for both sides. Repeating the call changes nothing."""
    await service.end_session(db_session, on_change, account.id, online_session_id)
