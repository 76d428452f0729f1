from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.schemas import Code, Schema


class OnlineSessionResponse(Schema):
    id: UUID
    join_code: str
    join_url: str
    username: str
    expires_at: datetime
    expires_in_ms: int = Field(description="The time until `expiresAt`, independent of the device's clock.")


class JoinDetailsResponse(OnlineSessionResponse):
    password: str = Field(description="Returned once. The server keeps only its hash.")


class CodeJoinRequest(Schema):
    client_device_id: UUID
    join_code: Code


class PasswordJoinRequest(Schema):
    client_device_id: UUID
    username: Code
    password: Code


JoinRequest = CodeJoinRequest | PasswordJoinRequest


class JoinResponse(Schema):
    session_id: UUID
    join_token: str
