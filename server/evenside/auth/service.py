from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.accounts.models import TherapistAccount
from evenside.auth.auth_sessions import issue_access_token
from evenside.auth.sign_in_codes import consume_sign_in_code
from evenside.context import Context


async def sign_in(
    context: Context, db_session: AsyncSession, email: str, code: str, remote_address: str
) -> tuple[TherapistAccount, str]:
    """Return the account of `email`, created on its first sign-in, and a new access token."""
    locale = await consume_sign_in_code(context, db_session, email, code, remote_address)
    await db_session.execute(
        insert(TherapistAccount)
        .values(email=email, locale=locale, created_at=context.get_now())
        .on_conflict_do_nothing()
    )
    account = (await db_session.scalars(select(TherapistAccount).where(TherapistAccount.email == email))).one()
    access_token = issue_access_token(context, db_session, account.id)
    await db_session.commit()

    return account, access_token
