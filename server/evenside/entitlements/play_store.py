"""Verification through the Google Play Developer API."""

import asyncio
import re
from datetime import datetime
from functools import partial
from http import HTTPStatus
from pathlib import Path

import httpx
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field, ValidationError

from evenside.entitlements.exceptions import InvalidPurchaseError, StoreUnavailableError
from evenside.entitlements.schemas import PaidPlan
from evenside.entitlements.verifier import STORE_TIMEOUT_SECONDS, VerifiedPurchase, parse_account_id

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

PRODUCT_ID = "evenside"
PLANS_BY_BASE_PLAN_ID: dict[str, PaidPlan] = {"monthly": "monthly", "yearly": "yearly"}
# The token becomes a URL path segment and an index key.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)


class SubscriptionPurchase(BaseModel):
    """The fields that we read from a SubscriptionPurchaseV2 resource."""

    state: str = Field(validation_alias="subscriptionState")
    acknowledgement_state: str = Field(validation_alias="acknowledgementState")
    account_id: str = Field("", validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"))
    product_id: str = Field(validation_alias=AliasPath("lineItems", 0, "productId"))
    base_plan_id: str = Field("", validation_alias=AliasPath("lineItems", 0, "offerDetails", "basePlanId"))
    # Absent while the first payment is pending.
    expires_at: datetime | None = Field(None, validation_alias=AliasPath("lineItems", 0, "expiryTime"))
    will_renew: bool = Field(False, validation_alias=AliasPath("lineItems", 0, "autoRenewingPlan", "autoRenewEnabled"))

    @property
    def is_active(self) -> bool:
        # A cancelled subscription runs to the end of the paid period.
        return self.state.removeprefix("SUBSCRIPTION_STATE_") in ("ACTIVE", "IN_GRACE_PERIOD", "CANCELED")

    @property
    def needs_acknowledgement(self) -> bool:
        return self.is_active and self.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"


class PlayStoreVerifier:
    """A purchase id is the purchase token."""

    def __init__(self, package_name: str, service_account_file: Path, http_client: httpx.AsyncClient) -> None:
        self._purchases_url = f"{API_URL}/applications/{package_name}/purchases"
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._credentials_lock = asyncio.Lock()
        self._http_client = http_client

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidPurchaseError

        return await self.fetch_purchase(purchase_token)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        response = await self._send_request("GET", f"subscriptionsv2/tokens/{purchase_id}")
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
            raise InvalidPurchaseError

        try:
            subscription = SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError(f"Google Play returned {response.status_code} and no subscription.") from error

        plan = PLANS_BY_BASE_PLAN_ID.get(subscription.base_plan_id)
        if subscription.product_id != PRODUCT_ID or plan is None or subscription.expires_at is None:
            raise InvalidPurchaseError

        return VerifiedPurchase(
            billing_platform="playStore",
            purchase_id=purchase_id,
            buyer_account_id=parse_account_id(subscription.account_id),
            plan=plan,
            expires_at=subscription.expires_at,
            is_active=subscription.is_active,
            will_renew=subscription.will_renew,
            acknowledge=partial(self._acknowledge_purchase, purchase_id)
            if subscription.needs_acknowledgement
            else None,
        )

    async def _acknowledge_purchase(self, purchase_id: str) -> None:
        """Google refunds a purchase that is not acknowledged within 3 days."""
        response = await self._send_request("POST", f"subscriptions/{PRODUCT_ID}/tokens/{purchase_id}:acknowledge", {})
        if not response.is_success:
            raise StoreUnavailableError(f"Google Play returned {response.status_code} for an acknowledgement.")

    async def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {await self._get_access_token()}"}

            return await self._http_client.request(method, f"{self._purchases_url}/{path}", headers=headers, json=body)
        except (GoogleAuthError, httpx.HTTPError) as error:
            raise StoreUnavailableError(f"Google Play failed with {type(error).__name__}.") from error

    async def _get_access_token(self) -> str:
        async with self._credentials_lock:
            if self._credentials.token_state != TokenState.FRESH:
                await asyncio.to_thread(self._credentials.refresh, partial(Request(), timeout=STORE_TIMEOUT_SECONDS))

        return str(self._credentials.token)
