from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from evenside.accounts.models import TherapistAccount
from evenside.database import Base
from evenside.locales import Locale


class SignInCode(Base):
    """The one valid sign-in code of an e-mail address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    locale: Mapped[Locale] = mapped_column(String)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its access token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(TherapistAccount.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    account: Mapped[TherapistAccount] = relationship(lazy="joined", innerjoin=True)
