from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from evenside.online_sessions.models import OnlineSession
from evenside.online_sessions.participants import Participant, get_participants

# Receives the id of a changed online session and the participants that it had before the change.
ChangeListener = Callable[[UUID, list[Participant]], None]


@asynccontextmanager
async def commit_change(
    db_session: AsyncSession, on_change: ChangeListener, online_session: OnlineSession | None
) -> AsyncIterator[None]:
    """Commit the block's changes, then report them for the sockets of `online_session`, whose row must be locked."""
    previous_participants = list(get_participants(online_session).values()) if online_session else []

    yield

    await db_session.commit()
    if online_session:
        on_change(online_session.id, previous_participants)
