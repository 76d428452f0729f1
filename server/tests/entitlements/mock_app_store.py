from datetime import timedelta
from functools import cached_property

import jwt
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import ec

from tests.entitlements.certificates import CertificateChain, encode_private_key
from tests.entitlements.mock_store import MockStore

ENVIRONMENTS_BY_HOST = {"api.storekit.apple.com": "Production", "api.storekit-sandbox.apple.com": "Sandbox"}
STATUS_CODES = {"active": 1, "cancelled": 1, "expired": 2, "on_hold": 3, "grace_period": 4, "refunded": 5}
GRACE_PERIOD = timedelta(days=16)


def get_timestamp_ms(time):
    return round(time.timestamp() * 1000)


class MockAppStore(MockStore):
    billing_platform = "appStore"
    hosts = tuple(ENVIRONMENTS_BY_HOST)

    def __init__(self, clock):
        routes = [web.get("/inApps/v1/subscriptions/{id}", self.get_statuses), web.post("/ocsp", self.check_revocation)]
        super().__init__(clock, routes)
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.environment = "Production"
        self.is_ocsp_available = True

    @cached_property
    def chain(self):
        return self.create_chain()

    def create_chain(self):
        return CertificateChain(str(self.server.make_url("/ocsp")))

    def write_settings(self, directory):
        (directory / "key.p8").write_text(encode_private_key(self.api_key))
        (directory / "root.cer").write_bytes(self.chain.root.encode_certificate())

        return {
            "app_store_bundle_id": "app.evenside",
            "app_store_app_id": 1234,
            "app_store_issuer_id": "issuer-id",
            "app_store_key_id": "key-id",
            "app_store_private_key_file": directory / "key.p8",
            "app_store_root_certificate_file": directory / "root.cer",
        }

    def create_purchase_token(self, subscription, **overrides):
        return self.chain.sign_payload({**self.describe_transaction(subscription), **overrides})

    def describe_transaction(self, subscription):
        # A transaction's expiresDate does not include the grace period.
        grace_period = GRACE_PERIOD if subscription.state == "grace_period" else timedelta()
        transaction = {
            "transactionId": f"{subscription.id}9",
            "originalTransactionId": subscription.id,
            "bundleId": "app.evenside",
            "productId": f"evenside_{subscription.plan}",
            "type": "Auto-Renewable Subscription",
            "environment": self.environment,
            "appAccountToken": subscription.account_id,
            "expiresDate": get_timestamp_ms(subscription.expires_at - grace_period),
            "revocationDate": get_timestamp_ms(self.clock()) if subscription.state == "refunded" else None,
        }

        return {name: value for name, value in transaction.items() if value is not None}

    async def get_statuses(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1", issuer="issuer-id")
        if ENVIRONMENTS_BY_HOST[request.host] != self.environment:
            raise web.HTTPNotFound

        subscription = await self.find_subscription(request)
        renewal_info = {"environment": self.environment, "autoRenewStatus": int(subscription.will_renew)}
        if subscription.state == "grace_period":
            renewal_info["gracePeriodExpiresDate"] = get_timestamp_ms(subscription.expires_at)

        item = {
            "originalTransactionId": subscription.id,
            "status": STATUS_CODES[subscription.state],
            "signedTransactionInfo": self.create_purchase_token(subscription),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }

        return web.json_response({"environment": self.environment, "data": [{"lastTransactions": [item]}]})

    async def check_revocation(self, request):
        if not self.is_ocsp_available:
            raise web.HTTPServiceUnavailable

        return web.Response(body=self.chain.create_ocsp_response(await request.read()))
