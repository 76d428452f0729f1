from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from evenside.clock import Clock
from evenside.config import Settings
from evenside.hashing import SecretHasher
from evenside.mail.mailer import Mailer


@dataclass(frozen=True)
class Context:
    """The collaborators that endpoints, socket handlers and jobs share."""

    settings: Settings
    get_now: Clock
    create_db_session: async_sessionmaker[AsyncSession]
    hasher: SecretHasher
    mailer: Mailer
    generate_sign_in_code: Callable[[], str]
