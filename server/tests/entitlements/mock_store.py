"""What the mocks of both stores share: a loopback HTTP server, its subscriptions and its failure modes."""

import asyncio
import ssl
from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx
from aiohttp import test_utils, web


@dataclass
class Subscription:
    id: str
    account_id: str | None
    expires_at: datetime
    plan: str = "monthly"
    # active, cancelled, grace_period, on_hold, expired or refunded; on Google Play also paused and pending.
    state: str = "active"
    is_acknowledged: bool = False

    @property
    def will_renew(self):
        return self.state in ("active", "grace_period", "on_hold")


class MockStore:
    def __init__(self, clock, routes):
        self.clock = clock
        self.subscriptions = {}
        self.request_count = 0
        # None, an HTTP status, "disconnect" or "timeout". Applies to the API, not to OCSP or OAuth.
        self.failure = None

        app = web.Application()
        app.add_routes(routes)
        self.server = test_utils.TestServer(app, host="127.0.0.1")

    def add_subscription(self, account_id, **fields):
        subscription = Subscription(
            id=str(2000000001 + len(self.subscriptions)),
            account_id=account_id and str(account_id),
            expires_at=self.clock().replace(microsecond=0) + timedelta(days=30),
            **fields,
        )
        self.subscriptions[subscription.id] = subscription

        return subscription

    async def find_subscription(self, request):
        self.request_count += 1

        if self.failure == "disconnect":
            request.transport.abort()
        elif self.failure == "timeout":
            await asyncio.Event().wait()
        elif self.failure:
            error = web.HTTPInternalServerError(text="<html>Error</html>")
            error.set_status(self.failure)
            raise error

        if request.match_info["id"] not in self.subscriptions:
            raise web.HTTPNotFound

        return self.subscriptions[request.match_info["id"]]


class LoopbackTransport(httpx.AsyncHTTPTransport):
    """Sends each request to the mock of its host. Any other host raises KeyError, so no request leaves loopback."""

    def __init__(self, *mock_stores):
        # The mocks use no TLS, so the CA bundle need not be loaded for each test.
        super().__init__(verify=ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT))
        self._ports_by_host = {host: store.server.port for store in mock_stores for host in store.hosts}

    async def handle_async_request(self, request):
        request.url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self._ports_by_host[request.url.host])

        return await super().handle_async_request(request)
