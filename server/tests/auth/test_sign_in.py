import asyncio

import pytest
from sqlalchemy import select

from evenside.auth.models import SignInCode
from tests.support.fakes import extract_code
from tests.support.http import count_statuses, get_error, request_code, verify_code

WRONG_CODE = "0000000"


@pytest.fixture
async def code(api, mailer):
    await request_code(api, locale="tr")

    return extract_code(mailer.messages[-1])


async def test_creates_an_account_without_an_entitlement_on_first_sign_in(api, code):
    body = (await verify_code(api, code)).json()

    assert body["account"]["email"] == "therapist@example.com"
    assert body["account"]["locale"] == "tr"
    assert body["entitlement"]["status"] == "none"


@pytest.mark.parametrize(
    "email",
    [" Therapist@EXAMPLE.com\n", "\u200etherapist@example.com", "THERAPİST@example.com", "ｔherapist＠example.com"],
)
async def test_normalizes_the_email_address(sign_in, therapist, email):
    assert (await sign_in(email)).account_id == therapist.account_id


async def test_accepts_a_code_in_arabic_indic_digits_with_spaces(api, code):
    typed_code = " ".join(code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")))

    assert (await verify_code(api, typed_code)).status_code == 200


async def test_stores_a_code_as_a_bcrypt_hash(code, db_session):
    assert (await db_session.scalar(select(SignInCode.code_hash))).startswith("$2b$")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_expires_a_code_after_10_minutes(api, code, clock, elapsed_seconds, expected_status):
    clock.advance(seconds=elapsed_seconds)

    assert (await verify_code(api, code)).status_code == expected_status


async def test_refuses_a_code_on_second_use(api, code):
    await verify_code(api, code)

    assert get_error(await verify_code(api, code)) == (401, "invalid_code")


async def test_accepts_a_code_once_under_parallel_requests(api, code):
    responses = await asyncio.gather(*(verify_code(api, code) for _ in range(20)))

    assert count_statuses(responses) == {200: 1, 401: 19}


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_allows_5_attempts(api, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        await verify_code(api, WRONG_CODE)

    assert (await verify_code(api, code)).status_code == expected_status


async def test_evaluates_5_of_20_parallel_attempts(api, code, compared_hashes):
    await asyncio.gather(*(verify_code(api, WRONG_CODE) for _ in range(20)))

    assert get_error(await verify_code(api, code)) == (401, "invalid_code")
    assert len(compared_hashes) == 5


async def test_replaces_a_code_with_a_newer_one(api, code, mailer):
    await request_code(api)

    assert (await verify_code(api, code)).status_code == 401
    assert (await verify_code(api, extract_code(mailer.messages[-1]))).status_code == 200


async def test_refuses_the_code_of_another_address(api, code):
    assert get_error(await verify_code(api, code, "other@example.com")) == (401, "invalid_code")


async def test_does_not_reveal_whether_an_account_exists(api, therapist):
    for email in ("therapist@example.com", "unknown@example.com"):
        assert (await request_code(api, email)).status_code == 204
        assert get_error(await verify_code(api, WRONG_CODE, email)) == (401, "invalid_code")


async def test_keeps_the_previous_code_when_mail_fails(api, code, mailer):
    mailer.is_available = False

    assert get_error(await request_code(api)) == (503, "mail_unavailable")
    assert (await verify_code(api, code)).status_code == 200


@pytest.mark.parametrize("email", ["", "therapist", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"])
async def test_refuses_an_invalid_email_address(api, email):
    assert get_error(await request_code(api, email)) == (422, "validation_error")
