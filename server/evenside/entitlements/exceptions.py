from evenside.exceptions import ApiError


class TrialUsedError(ApiError):
    status_code = 409
    error_code = "trial_used"
    message = "The account has already used its trial."


class InvalidPurchaseError(ApiError):
    status_code = 400
    error_code = "invalid_purchase"
    message = "The store does not confirm purchaseToken as a subscription of this app."


class PurchaseInUseError(ApiError):
    status_code = 409
    error_code = "purchase_in_use"
    message = "The purchase belongs to another account."


class StoreUnavailableError(ApiError):
    status_code = 503
    error_code = "store_unavailable"
    message = "The store is unreachable or not configured."
