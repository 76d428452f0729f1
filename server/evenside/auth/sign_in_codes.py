import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenside.auth.models import SignInCode
from evenside.context import Context
from evenside.exceptions import ApiError
from evenside.locales import Locale
from evenside.mail.mailer import MailUnavailableError
from evenside.mail.sign_in import build_sign_in_message
from evenside.rate_limits.service import AttemptCounter, RateLimit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

UNUSED_CODES_PER_EMAIL = RateLimit("unused-codes-per-email", 5, timedelta(hours=1))
UNUSED_CODES_PER_ADDRESS = RateLimit("unused-codes-per-address", 100, timedelta(hours=1))
FAILED_SIGN_INS_PER_ADDRESS = RateLimit("failed-sign-ins-per-address", 60, timedelta(minutes=10))


class InvalidCodeError(ApiError):
    status_code = 401
    error_code = "invalid_code"
    message = "The sign-in code is wrong, expired, used or out of attempts."


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


async def send_sign_in_code(
    context: Context, db_session: AsyncSession, email: str, locale: Locale, remote_address: str
) -> None:
    email_counter = AttemptCounter(context, db_session, UNUSED_CODES_PER_EMAIL, email)
    await email_counter.record_attempt()
    await AttemptCounter(context, db_session, UNUSED_CODES_PER_ADDRESS, remote_address).record_attempt()
    await db_session.commit()

    code = context.generate_sign_in_code()
    code_hash = await context.hasher.hash_secret(code)
    try:
        await context.mailer.send_message(build_sign_in_message(email, code, locale))
    except MailUnavailableError:
        await email_counter.revert_attempt()
        await db_session.commit()
        raise

    # Stored last, so that a failed delivery leaves the previous code valid.
    values = {
        "code_hash": code_hash,
        "locale": locale,
        "attempt_count": 0,
        "expires_at": context.get_now() + CODE_LIFETIME,
    }
    await db_session.execute(
        insert(SignInCode).values(email=email, **values).on_conflict_do_update(index_elements=["email"], set_=values)
    )
    await db_session.commit()


async def consume_sign_in_code(
    context: Context, db_session: AsyncSession, email: str, code: str, remote_address: str
) -> Locale:
    """Delete the valid `code` of `email` and return the locale it was requested in. The caller commits."""
    failure_counter = AttemptCounter(context, db_session, FAILED_SIGN_INS_PER_ADDRESS, remote_address)
    await failure_counter.record_attempt()
    # The attempt is committed before the comparison, so that parallel requests cannot exceed the limit.
    code_hash = await db_session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > context.get_now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    await db_session.commit()

    if not await context.hasher.verify_secret(code, code_hash):
        raise InvalidCodeError

    await failure_counter.revert_attempt()
    locale = await db_session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.locale)
    )
    if locale is None:
        raise InvalidCodeError

    await AttemptCounter(context, db_session, UNUSED_CODES_PER_EMAIL, email).revert_attempt()
    await AttemptCounter(context, db_session, UNUSED_CODES_PER_ADDRESS, remote_address).revert_attempt()

    return locale


async def delete_sign_in_data(context: Context, db_session: AsyncSession, email: str) -> None:
    await db_session.execute(delete(SignInCode).where(SignInCode.email == email))
    await AttemptCounter(context, db_session, UNUSED_CODES_PER_EMAIL, email).clear_attempts()
