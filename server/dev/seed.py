from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from evenside.accounts.models import TherapistAccount
from evenside.clock import get_system_time
from evenside.database import create_engine
from evenside.entitlements.models import Entitlement

REMAINING_DAYS_BY_EMAIL_AND_PLAN = {
    "active@example.com": {"trial": -65, "yearly": 300},
    "trial@example.com": {"trial": 5},
    "expired@example.com": {"trial": -33, "monthly": -3},
}


async def seed_accounts(database_url: str) -> None:
    """Create the sample accounts, and reset their entitlements so that each matches its name."""
    now = get_system_time()
    engine = create_engine(database_url)

    async with engine.begin() as db_connection:
        for email, remaining_days_by_plan in REMAINING_DAYS_BY_EMAIL_AND_PLAN.items():
            account_id = await db_connection.scalar(
                insert(TherapistAccount)
                .values(email=email, locale="en", created_at=now)
                .on_conflict_do_update(index_elements=["email"], set_={"email": email})
                .returning(TherapistAccount.id)
            )
            await db_connection.execute(delete(Entitlement).filter_by(account_id=account_id))
            await db_connection.execute(
                insert(Entitlement),
                [
                    {"account_id": account_id, "plan": plan, "expires_at": now + timedelta(days=remaining_days)}
                    for plan, remaining_days in remaining_days_by_plan.items()
                ],
            )

    await engine.dispose()
