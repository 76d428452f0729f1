import logging

import httpx
from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier

from evenside.entitlements.app_store import AppStoreEnvironment, AppStoreVerifier
from evenside.entitlements.config import StoreSettings
from evenside.entitlements.play_store import PlayStoreVerifier
from evenside.entitlements.schemas import BillingPlatform
from evenside.entitlements.verifier import PurchaseVerifier, PurchaseVerifiers

# App Review buys in the sandbox with the release build. The library checks no signature in its other environments.
APP_STORE_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


def create_purchase_verifiers(
    settings: StoreSettings, transport: httpx.AsyncBaseTransport | None = None
) -> PurchaseVerifiers:
    """Return a verifier for each configured store."""
    # At INFO level httpx logs request URLs, and Google Play's contain the purchase token.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    http_client = httpx.AsyncClient(transport=transport)
    verifiers: dict[BillingPlatform, PurchaseVerifier] = {}

    if settings.app_store_private_key_file and settings.app_store_root_certificate_file:
        private_key = settings.app_store_private_key_file.read_bytes()
        root_certificate = settings.app_store_root_certificate_file.read_bytes()
        verifiers["appStore"] = create_app_store_verifier(settings, private_key, root_certificate, http_client)

    if settings.play_store_service_account_file:
        verifiers["playStore"] = PlayStoreVerifier(
            settings.play_store_package_name, settings.play_store_service_account_file, http_client
        )

    return verifiers


def create_app_store_verifier(
    settings: StoreSettings, private_key: bytes, root_certificate: bytes, http_client: httpx.AsyncClient
) -> AppStoreVerifier:
    bundle_id = settings.app_store_bundle_id
    environments = {}

    for environment in APP_STORE_ENVIRONMENTS:
        api_client = AsyncAppStoreServerAPIClient(
            private_key, settings.app_store_key_id, settings.app_store_issuer_id, bundle_id, environment
        )
        api_client.http_client = http_client
        signed_data_verifier = SignedDataVerifier(
            [root_certificate],
            enable_online_checks=True,
            environment=environment,
            bundle_id=bundle_id,
            app_apple_id=settings.app_store_app_id,
        )
        environments[environment.value] = AppStoreEnvironment(api_client, signed_data_verifier)

    return AppStoreVerifier(environments)
