from evenside.exceptions import ApiError, RateLimitedError


class EntitlementRequiredError(ApiError):
    status_code = 402
    error_code = "entitlement_required"
    message = "The account has no trial or active subscription."


class SessionAlreadyOpenError(ApiError):
    status_code = 409
    error_code = "session_already_open"
    message = "The account already has an open online session."


class SessionNotFoundError(ApiError):
    status_code = 404
    error_code = "session_not_found"
    message = "The account has no such online session."


class SessionEndedError(ApiError):
    status_code = 410
    error_code = "session_ended"
    message = "The online session has ended."


class SessionExpiredError(ApiError):
    status_code = 410
    error_code = "session_expired"
    message = "The online session has reached its time limit."


class InvalidCredentialsError(ApiError):
    status_code = 401
    error_code = "invalid_credentials"
    message = "The join code, username or password is wrong."


class SessionInUseError(ApiError):
    status_code = 409
    error_code = "session_in_use"
    message = "Session already in use."


class JoinLockedError(RateLimitedError):
    error_code = "join_locked"
    message = "Joining is locked after five failed password attempts."


class CredentialsReplacedError(ApiError):
    status_code = 401
    error_code = "credentials_replaced"
    message = "The therapist has replaced the join details."


class TakenOverError(ApiError):
    status_code = 409
    error_code = "taken_over"
    message = "Another device controls the online session."


class ConnectionReplacedError(ApiError):
    status_code = 409
    error_code = "connection_replaced"
    message = "The same device has opened a newer connection."
