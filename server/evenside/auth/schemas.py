from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from evenside.accounts.schemas import AccountResponse
from evenside.entitlements.schemas import EntitlementResponse
from evenside.locales import Locale
from evenside.schemas import Code, Schema
from evenside.text import normalize_email


def parse_email(value: str) -> str:
    return validate_email(normalize_email(value), check_deliverability=False).normalized


Email = Annotated[str, Field(max_length=320, json_schema_extra={"format": "email"}), AfterValidator(parse_email)]


class SignInCodeRequest(Schema):
    email: Email
    locale: Locale


class SignInRequest(Schema):
    email: Email
    code: Code


class SignInResponse(Schema):
    access_token: str
    account: AccountResponse
    entitlement: EntitlementResponse
