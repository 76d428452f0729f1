from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from evenside.locales import Locale
from evenside.schemas import Schema

DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100, pattern=r"^[^\x00-\x1f\x7f]*$")]


class AccountResponse(Schema):
    id: UUID
    email: str
    display_name: str | None
    locale: Locale
    created_at: datetime


class AccountUpdate(Schema):
    """An omitted field keeps its value. A null or empty `displayName` clears the name."""

    display_name: DisplayName | None = None
    locale: Locale | None = None
