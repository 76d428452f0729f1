from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.auth.models import AuthSession
from evenside.context import Context
from evenside.exceptions import UnauthorizedError
from evenside.tokens import AccessClaims

ACCESS_TOKEN_LIFETIME = timedelta(days=90)


def issue_access_token(context: Context, db_session: AsyncSession, account_id: UUID) -> str:
    """Add an auth session to `db_session` and return its token. The caller commits."""
    auth_session = AuthSession(id=uuid4(), account_id=account_id, expires_at=context.get_now() + ACCESS_TOKEN_LIFETIME)
    db_session.add(auth_session)

    return AccessClaims(auth_session_id=auth_session.id).encode_token(context.settings, auth_session.expires_at)


async def get_auth_session(context: Context, db_session: AsyncSession, access_token: str) -> AuthSession:
    claims = AccessClaims.decode_token(context.settings, access_token, context.get_now())
    auth_session = await db_session.get(AuthSession, claims.auth_session_id)
    if auth_session is None:
        raise UnauthorizedError

    return auth_session


async def revoke_auth_session(db_session: AsyncSession, auth_session_id: UUID) -> None:
    await db_session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await db_session.commit()
