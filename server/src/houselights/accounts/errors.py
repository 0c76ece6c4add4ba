from houselights.core.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 422
    code = "invalid_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = "That e-mail address and password don't match. Try again, or reset your password."


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
    message = "This account is suspended for breaking the community rules."


class RulesNotAcceptedError(ApiError):
    status_code = 403
    code = "rules_not_accepted"
    message = "Accept the community rules first. Sign in again to see them."


class EmailUnavailableError(ApiError):
    status_code = 503
    code = "email_unavailable"
    message = "We couldn't send the e-mail. Check the address and try again in a moment."


class SelfBlockError(ApiError):
    status_code = 422
    code = "self_block"
    message = "You can't block yourself."
