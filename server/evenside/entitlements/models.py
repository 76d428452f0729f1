from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.accounts.models import TherapistAccount
from evenside.database import Base
from evenside.entitlements.schemas import BillingPlatform, Plan


class Entitlement(Base):
    """An account's trial, or one of its store subscriptions."""

    __tablename__ = "entitlements"
    __table_args__ = (
        UniqueConstraint("billing_platform", "purchase_id"),
        Index("uq_entitlements_trial", "account_id", unique=True, postgresql_where=text("plan = 'trial'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(TherapistAccount.id, ondelete="CASCADE"), index=True)
    plan: Mapped[Plan] = mapped_column(String)
    expires_at: Mapped[datetime]

    # The store's last response. All are null for a trial.
    billing_platform: Mapped[BillingPlatform | None] = mapped_column(String)
    purchase_id: Mapped[str | None]
    is_purchase_active: Mapped[bool | None]
    will_renew: Mapped[bool | None]
    verified_at: Mapped[datetime | None]

    def is_valid(self, now: datetime) -> bool:
        """Only its store ends a subscription: past `expires_at`, it may have been renewed."""
        return now < self.expires_at if self.is_purchase_active is None else self.is_purchase_active
