"""FastAPI dependencies. All are `async`, because FastAPI runs other functions in a worker thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.context import Context


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context

    return context


AppContext = Annotated[Context, Depends(get_context)]


async def get_db_session(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Yield the request's database session. Whatever a service has not committed is rolled back."""
    async with context.create_db_session() as db_session:
        yield db_session


async def get_now(context: AppContext) -> datetime:
    return context.get_now()


DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
