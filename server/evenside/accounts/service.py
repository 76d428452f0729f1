from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.accounts.models import TherapistAccount
from evenside.accounts.schemas import AccountUpdate
from evenside.auth.sign_in_codes import delete_sign_in_data
from evenside.context import Context
from evenside.online_sessions.changes import ChangeListener, commit_change
from evenside.online_sessions.service import select_open_session


async def update_account(db_session: AsyncSession, account: TherapistAccount, changes: AccountUpdate) -> None:
    if "display_name" in changes.model_fields_set:
        account.display_name = changes.display_name or None

    if changes.locale:
        account.locale = changes.locale

    await db_session.commit()


async def delete_account(
    context: Context, db_session: AsyncSession, on_change: ChangeListener, account: TherapistAccount
) -> None:
    """Delete `account` and, through cascading foreign keys, every row that belongs to it."""
    online_session = await db_session.scalar(select_open_session(account.id).with_for_update())

    async with commit_change(db_session, on_change, online_session):
        await delete_sign_in_data(context, db_session, account.email)
        await db_session.execute(delete(TherapistAccount).where(TherapistAccount.id == account.id))
