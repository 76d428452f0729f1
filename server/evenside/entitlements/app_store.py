"""Verification through the App Store Server API."""

import asyncio
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from typing import TypeVar

import httpx
from appstoreserverlibrary.api_client import APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException, VerificationStatus

from evenside.entitlements.exceptions import InvalidPurchaseError, StoreUnavailableError
from evenside.entitlements.schemas import PaidPlan
from evenside.entitlements.verifier import VerifiedPurchase, parse_account_id

PLANS_BY_PRODUCT_ID: dict[str | None, PaidPlan] = {"evenside_monthly": "monthly", "evenside_yearly": "yearly"}

Payload = TypeVar("Payload")


@dataclass(frozen=True)
class AppStoreEnvironment:
    api_client: AsyncAppStoreServerAPIClient
    signed_data_verifier: SignedDataVerifier


class AppStoreVerifier:
    """A purchase id is `<environment name>:<original transaction id>`."""

    def __init__(self, environments: Mapping[str, AppStoreEnvironment]) -> None:
        self._environments = environments

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        for environment_name, environment in self._environments.items():
            decode = environment.signed_data_verifier.verify_and_decode_signed_transaction
            try:
                transaction = await decode_signed_data(decode, purchase_token)
            except InvalidPurchaseError:
                continue

            # A signature stays valid after a refund, so the state always comes from the API.
            return await self.fetch_purchase(f"{environment_name}:{transaction.originalTransactionId}")

        raise InvalidPurchaseError

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        environment_name, original_transaction_id = purchase_id.split(":")
        environment = self._environments[environment_name]
        verifier = environment.signed_data_verifier

        item = await fetch_last_transaction(environment.api_client, original_transaction_id)
        try:
            transaction = await decode_signed_data(
                verifier.verify_and_decode_signed_transaction, item.signedTransactionInfo
            )
            renewal_info = await decode_signed_data(verifier.verify_and_decode_renewal_info, item.signedRenewalInfo)
        except InvalidPurchaseError as error:
            # This data came from Apple, not from a device, so the fault is ours and must expire no one.
            raise StoreUnavailableError("The App Store's response failed signature verification.") from error

        grace_period_end_ms = (
            renewal_info.gracePeriodExpiresDate if item.status == Status.BILLING_GRACE_PERIOD else None
        )
        expires_at_ms = transaction.revocationDate or grace_period_end_ms or transaction.expiresDate
        if transaction.productId not in PLANS_BY_PRODUCT_ID or expires_at_ms is None:
            raise InvalidPurchaseError

        return VerifiedPurchase(
            billing_platform="appStore",
            purchase_id=purchase_id,
            buyer_account_id=parse_account_id(transaction.appAccountToken),
            plan=PLANS_BY_PRODUCT_ID[transaction.productId],
            expires_at=datetime.fromtimestamp(expires_at_ms / 1000, UTC),
            is_active=item.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD),
            will_renew=renewal_info.autoRenewStatus == AutoRenewStatus.ON,
        )


async def decode_signed_data(decode: Callable[[str], Payload], signed_data: str | None) -> Payload:
    try:
        # The library's certificate revocation check (OCSP) is a blocking request.
        return await asyncio.to_thread(decode, signed_data or "")
    except VerificationException as error:
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("The App Store's OCSP responder is unreachable.") from error

        raise InvalidPurchaseError from error


async def fetch_last_transaction(
    api_client: AsyncAppStoreServerAPIClient, original_transaction_id: str
) -> LastTransactionsItem:
    try:
        response = await api_client.get_all_subscription_statuses(original_transaction_id)
    except APIException as error:
        if error.http_status_code == HTTPStatus.BAD_REQUEST:
            raise InvalidPurchaseError from error

        # Includes 404: Apple signed this transaction id, so a later request can find it.
        raise StoreUnavailableError(f"The App Store Server API returned {error.http_status_code}.") from error
    except (httpx.HTTPError, ValueError) as error:
        raise StoreUnavailableError(f"The App Store Server API failed with {type(error).__name__}.") from error

    for subscription_group in response.data or []:
        for item in subscription_group.lastTransactions or []:
            if item.originalTransactionId == original_transaction_id:
                return item

    raise InvalidPurchaseError
