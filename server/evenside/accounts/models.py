from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from evenside.database import Base
from evenside.locales import Locale


class TherapistAccount(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(String)
    created_at: Mapped[datetime]
