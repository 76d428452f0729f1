from datetime import datetime
from typing import Literal

from pydantic import Field

from evenside.schemas import Schema

BillingPlatform = Literal["appStore", "playStore"]
EntitlementStatus = Literal["trial", "active", "expired", "none"]
PaidPlan = Literal["monthly", "yearly"]
Plan = Literal["trial", PaidPlan]


class EntitlementResponse(Schema):
    status: EntitlementStatus
    plan: Plan | None
    expires_at: datetime | None
    is_trial_available: bool
    billing_platform: BillingPlatform | None
    will_renew: bool | None

    @property
    def is_entitled(self) -> bool:
        return self.status in ("trial", "active")


class PurchaseRequest(Schema):
    billing_platform: BillingPlatform
    purchase_token: str = Field(
        description="The signed transaction (App Store) or the purchase token (Google Play).",
        max_length=16384,
        pattern=r"^[!-~]+$",
    )
