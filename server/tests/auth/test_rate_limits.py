import asyncio
from ipaddress import ip_network

import pytest

from tests.support.http import count_statuses, create_http_client, get_error, request_code, serve_app, verify_code


async def test_allows_an_email_address_5_unused_codes_an_hour(api, clock):
    responses = await asyncio.gather(*(request_code(api) for _ in range(8)))
    clock.advance(minutes=59)
    limited_response = await request_code(api)
    clock.advance(minutes=1)

    assert count_statuses(responses) == {204: 5, 429: 3}
    assert get_error(limited_response) == (429, "rate_limited")
    assert limited_response.headers["Retry-After"] == "60"
    assert (await request_code(api)).status_code == 204


async def test_does_not_count_used_codes(api, sign_in):
    for _ in range(5):
        await sign_in()

    assert (await request_code(api)).status_code == 204


async def test_does_not_count_undelivered_codes(api, mailer):
    mailer.is_available = False
    for _ in range(5):
        await request_code(api)

    mailer.is_available = True

    assert (await request_code(api)).status_code == 204


async def test_allows_an_ip_address_100_unused_codes_an_hour(api):
    responses = [await request_code(api, f"therapist{index}@example.com") for index in range(101)]

    assert count_statuses(responses) == {204: 100, 429: 1}


async def test_allows_an_ip_address_60_failed_sign_ins(api):
    responses = [await verify_code(api, "000000") for _ in range(61)]

    assert count_statuses(responses) == {401: 60, 429: 1}


async def send_failed_sign_ins(api, forwarded_for_template):
    return [
        await verify_code(api, "000000", headers={"X-Forwarded-For": forwarded_for_template.format(index)})
        for index in range(61)
    ]


@pytest.mark.parametrize(
    ("forwarded_for_template", "expected_statuses"),
    [
        pytest.param("192.0.2.{}", {401: 61}, id="distinct addresses"),
        pytest.param("192.0.2.{}, 198.51.100.1", {401: 60, 429: 1}, id="entries that the sender added"),
        pytest.param("2001:db8::{}", {401: 60, 429: 1}, id="one IPv6 prefix"),
    ],
)
async def test_counts_the_address_that_a_trusted_proxy_reports(api, forwarded_for_template, expected_statuses):
    assert count_statuses(await send_failed_sign_ins(api, forwarded_for_template)) == expected_statuses


async def test_ignores_x_forwarded_for_from_an_untrusted_peer(db_session, settings, mailer, clock):
    settings = settings.model_copy(update={"trusted_proxies": (ip_network("198.51.100.0/24"),)})

    async with serve_app(settings, mailer, {}, clock) as server_url, create_http_client(server_url) as api:
        responses = await send_failed_sign_ins(api, "192.0.2.{}")

    assert count_statuses(responses) == {401: 60, 429: 1}
