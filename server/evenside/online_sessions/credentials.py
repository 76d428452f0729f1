import secrets
from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from evenside.hashing import SecretHasher
from evenside.online_sessions.models import OnlineSession

# No look-alike characters: 0/O, 1/I/L, 2/Z, 5/S and 8/B are all left out.
ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679"
JOIN_CODE_LENGTH = 8
USERNAME_LENGTH = 6
PASSWORD_LENGTH = 8


@dataclass(frozen=True, repr=False)
class Credentials:
    join_code: str
    username: str
    password: str
    password_hash: str


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


async def generate_unique_code(db_session: AsyncSession, column: InstrumentedAttribute[str], length: int) -> str:
    while True:
        code = generate_code(length)
        if not await db_session.scalar(select(exists().where(column == code))):
            return code


async def generate_credentials(db_session: AsyncSession, hasher: SecretHasher) -> Credentials:
    password = generate_code(PASSWORD_LENGTH)

    return Credentials(
        password=password,
        password_hash=await hasher.hash_secret(password),
        join_code=await generate_unique_code(db_session, OnlineSession.join_code, JOIN_CODE_LENGTH),
        username=await generate_unique_code(db_session, OnlineSession.username, USERNAME_LENGTH),
    )
