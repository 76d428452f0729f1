from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from evenside.dependencies import DbSession
from evenside.exceptions import describe_errors
from evenside.schemas import Schema

router = APIRouter(tags=["health"], responses=describe_errors())


class HealthResponse(Schema):
    status: Literal["ok"]


# NetInfo's reachability check sends HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(db_session: DbSession) -> HealthResponse:
    """Succeed if the database answers."""
    await db_session.execute(select(1))

    return HealthResponse(status="ok")
