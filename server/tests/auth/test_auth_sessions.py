import jwt
import pytest

from tests.support.http import get_error


async def get_account(api, token):
    return await api.get("/account", headers={"Authorization": f"Bearer {token}"})


async def test_sign_out_revokes_only_that_device(api, sign_in, therapist):
    other_device = await sign_in()

    await api.post("/auth/sign-out", headers=therapist.headers)

    assert get_error(await get_account(api, therapist.access_token)) == (401, "unauthorized")
    assert (await get_account(api, other_device.access_token)).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
async def test_expires_an_access_token_after_90_days(api, therapist, clock, elapsed_days, expected_status):
    clock.advance(days=elapsed_days)

    assert (await get_account(api, therapist.access_token)).status_code == expected_status


async def test_refuses_a_request_without_a_token(api):
    assert get_error(await api.get("/account")) == (401, "unauthorized")


async def test_refuses_a_join_token_as_an_access_token(api, client_auth):
    assert get_error(await get_account(api, client_auth["joinToken"])) == (401, "unauthorized")


async def test_refuses_a_token_signed_with_another_key(api, therapist):
    claims = jwt.decode(therapist.access_token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))

    assert get_error(await get_account(api, token)) == (401, "unauthorized")
