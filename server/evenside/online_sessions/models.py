from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.accounts.models import TherapistAccount
from evenside.database import Base

IS_NOT_ENDED = text("status != 'ended'")


class OnlineSession(Base):
    __tablename__ = "online_sessions"
    __table_args__ = (Index("uq_online_sessions_open", "therapist_id", unique=True, postgresql_where=IS_NOT_ENDED),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    therapist_id: Mapped[UUID] = mapped_column(ForeignKey(TherapistAccount.id, ondelete="CASCADE"), index=True)
    status: Mapped[Literal["open", "live", "ended"]] = mapped_column(String, default="open")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    join_code: Mapped[str] = mapped_column(unique=True)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    credentials_version: Mapped[int] = mapped_column(default=1)
    locked_until: Mapped[datetime | None]

    controller_id: Mapped[UUID | None]
    therapist_socket_id: Mapped[str | None]
    therapist_heartbeat_at: Mapped[datetime | None]

    client_device_id: Mapped[UUID | None]
    client_lease_id: Mapped[UUID | None]
    client_socket_id: Mapped[str | None]
    client_heartbeat_at: Mapped[datetime | None]
