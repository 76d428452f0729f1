import pytest

from tests.support.http import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_reports_health(api, method):
    assert (await api.request(method, "/health")).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b'{"email": "\\ud800", "locale": NaN}',
        pytest.param(b"[" * 30_000, id="nested"),
    ],
)
async def test_returns_422_for_an_invalid_body(api, body):
    assert get_error(await api.post("/auth/code", content=body, headers=JSON_HEADERS)) == (422, "validation_error")


async def test_names_the_invalid_field(api):
    response = await api.post("/auth/code", json={"email": "therapist@example.com"})

    assert response.json() == {"errorCode": "validation_error", "message": "body.locale: Field required"}


@pytest.mark.parametrize(("byte_count", "expected_code"), [(32_768, "validation_error"), (32_769, "payload_too_large")])
async def test_limits_a_body_to_32_kib(api, byte_count, expected_code):
    response = await api.post("/auth/code", content=b" " * byte_count, headers=JSON_HEADERS)

    assert response.json()["errorCode"] == expected_code


async def test_limits_a_chunked_body(api):
    async def generate_chunks():
        for _ in range(33):
            yield b" " * 1024

    assert get_error(await api.post("/auth/code", content=generate_chunks())) == (413, "payload_too_large")


async def test_gives_routing_errors_an_error_code(api):
    assert get_error(await api.get("/unknown")) == (404, "not_found")
    assert get_error(await api.put("/account")) == (405, "method_not_allowed")


async def test_lets_the_site_read_responses_and_retry_after(api):
    response = await api.get("/account", headers={"Origin": "https://site.example.com"})

    assert response.headers["Access-Control-Allow-Origin"] == "https://site.example.com"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(("host", "expected_status"), [("site.example.com", 200), ("other.example.com", 400)])
async def test_allows_a_preflight_from_named_origins_only(api, host, expected_status):
    headers = {
        "Origin": f"https://{host}",
        "Access-Control-Request-Method": "PATCH",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert (await api.options("/account", headers=headers)).status_code == expected_status
