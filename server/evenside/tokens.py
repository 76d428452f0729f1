"""Signed tokens. Each kind has its own JWT audience, so that none is accepted in place of another."""

from datetime import datetime
from typing import ClassVar, Self
from uuid import UUID

import jwt
from pydantic import BaseModel

from evenside.config import Settings
from evenside.exceptions import UnauthorizedError

ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


class TokenClaims(BaseModel):
    audience: ClassVar[str]

    def encode_token(self, settings: Settings, expires_at: datetime) -> str:
        payload = {**self.model_dump(mode="json"), "aud": self.audience, "exp": expires_at.timestamp()}

        return jwt.encode(payload, load_signing_key(settings), ALGORITHM)

    @classmethod
    def decode_token(cls, settings: Settings, token: str, now: datetime) -> Self:
        try:
            # PyJWT would compare `exp` with the system clock, not the injected one.
            payload = jwt.decode(
                token,
                load_signing_key(settings),
                [ALGORITHM],
                audience=cls.audience,
                options={"require": ["exp"], "verify_exp": False},
            )
        except (jwt.InvalidTokenError, UnicodeError) as error:
            raise UnauthorizedError from error

        if payload["exp"] <= now.timestamp():
            raise UnauthorizedError

        return cls.model_validate(payload)


class AccessClaims(TokenClaims):
    audience = "evenside:access"

    auth_session_id: UUID


class JoinClaims(TokenClaims):
    audience = "evenside:join"

    online_session_id: UUID
    client_lease_id: UUID
    credentials_version: int
