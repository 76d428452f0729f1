import pytest
from pydantic import ValidationError

from evenside.entitlements.config import StoreSettings
from evenside.entitlements.stores import create_purchase_verifiers


@pytest.fixture(autouse=True)
def clear_store_environment(monkeypatch):
    for name in StoreSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def test_no_store_is_configured_by_default():
    assert create_purchase_verifiers(StoreSettings()) == {}


def test_one_store_can_be_configured_alone(store, tmp_path):
    verifiers = create_purchase_verifiers(StoreSettings(**store.write_settings(tmp_path)))

    assert list(verifiers) == [store.billing_platform]


def test_partial_settings_name_the_missing_variable(monkeypatch):
    monkeypatch.setenv("PLAY_STORE_PACKAGE_NAME", "app.evenside")

    with pytest.raises(ValidationError, match="PLAY_STORE_SERVICE_ACCOUNT_FILE must be set"):
        StoreSettings()
