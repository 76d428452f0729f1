import json

import jwt
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.entitlements.certificates import encode_private_key
from tests.entitlements.mock_store import MockStore

PURCHASES_PATH = "/androidpublisher/v3/applications/app.evenside/purchases"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
STATES = {
    "active": "SUBSCRIPTION_STATE_ACTIVE",
    "cancelled": "SUBSCRIPTION_STATE_CANCELED",
    "grace_period": "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "on_hold": "SUBSCRIPTION_STATE_ON_HOLD",
    "paused": "SUBSCRIPTION_STATE_PAUSED",
    "pending": "SUBSCRIPTION_STATE_PENDING",
    "expired": "SUBSCRIPTION_STATE_EXPIRED",
    "refunded": "SUBSCRIPTION_STATE_EXPIRED",
}


class MockPlayStore(MockStore):
    billing_platform = "playStore"
    hosts = ("androidpublisher.googleapis.com",)

    def __init__(self, clock):
        routes = [
            web.post("/token", self.issue_access_token),
            web.get(PURCHASES_PATH + "/subscriptionsv2/tokens/{id}", self.get_subscription),
            web.post(PURCHASES_PATH + "/subscriptions/evenside/tokens/{id}:acknowledge", self.acknowledge_purchase),
        ]
        super().__init__(clock, routes)
        self.access_token_count = 0
        self.is_key_revoked = False
        self.is_acknowledgement_available = True

    def write_settings(self, directory):
        service_account = {
            "type": "service_account",
            "client_email": "verifier@example.com",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            "token_uri": str(self.server.make_url("/token")),
        }
        (directory / "service-account.json").write_text(json.dumps(service_account))

        return {
            "play_store_package_name": "app.evenside",
            "play_store_service_account_file": directory / "service-account.json",
        }

    def create_purchase_token(self, subscription):
        return subscription.id

    async def find_subscription(self, request):
        if request.headers["Authorization"] != "Bearer access-token":
            raise web.HTTPUnauthorized

        return await super().find_subscription(request)

    async def issue_access_token(self, request):
        form = await request.post()
        public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        claims = jwt.decode(form["assertion"], public_key, ["RS256"], {"verify_aud": False})
        if self.is_key_revoked or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return web.json_response({"error": "invalid_grant"}, status=400)

        self.access_token_count += 1

        return web.json_response({"access_token": "access-token", "expires_in": 3600})

    async def get_subscription(self, request):
        subscription = await self.find_subscription(request)
        acknowledgement_state = "ACKNOWLEDGED" if subscription.is_acknowledged else "PENDING"
        line_item = {
            "productId": "evenside",
            "offerDetails": {"basePlanId": subscription.plan},
            # Google's JSON omits a false boolean.
            "autoRenewingPlan": {"autoRenewEnabled": True} if subscription.will_renew else {},
        }
        resource = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": STATES[subscription.state],
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
            "lineItems": [line_item],
        }
        if subscription.state != "pending":
            line_item["expiryTime"] = subscription.expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")

        if subscription.account_id:
            resource["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": subscription.account_id}

        return web.json_response(resource)

    async def acknowledge_purchase(self, request):
        subscription = await self.find_subscription(request)
        if not self.is_acknowledgement_available:
            raise web.HTTPServiceUnavailable

        subscription.is_acknowledged = True

        return web.Response(status=204)
