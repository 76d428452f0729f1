"""Accepts the purchase tokens of the app's dev/fakeBilling.js, which describe their own subscription."""

from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from evenside.clock import get_system_time
from evenside.entitlements.exceptions import InvalidPurchaseError
from evenside.entitlements.schemas import BillingPlatform, PaidPlan
from evenside.entitlements.verifier import PurchaseVerifiers, VerifiedPurchase
from evenside.schemas import Schema


class FakePurchaseToken(Schema):
    account_id: UUID | None
    plan_id: PaidPlan
    expires_at: AwareDatetime


class FakePurchaseVerifier:
    def __init__(self, billing_platform: BillingPlatform) -> None:
        self._billing_platform = billing_platform

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        return await self.fetch_purchase(purchase_token)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        try:
            token = FakePurchaseToken.model_validate_json(purchase_id)
        except ValidationError as error:
            raise InvalidPurchaseError from error

        is_active = get_system_time() < token.expires_at

        return VerifiedPurchase(
            billing_platform=self._billing_platform,
            purchase_id=purchase_id,
            buyer_account_id=token.account_id,
            plan=token.plan_id,
            expires_at=token.expires_at,
            is_active=is_active,
            will_renew=is_active,
        )


def create_fake_purchase_verifiers() -> PurchaseVerifiers:
    return {"appStore": FakePurchaseVerifier("appStore"), "playStore": FakePurchaseVerifier("playStore")}
