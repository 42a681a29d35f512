"""Errors that services raise. api/error_handlers.py maps them to responses."""

ErrorDetails = dict[str, str | int | float]


class ServiceError(Exception):
    """The app maps `code` to the user's words and interpolates `details`; `message` is for developers."""

    status_code: int

    def __init__(self, code: str, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthenticatedError(ServiceError):
    """The bearer token is missing, expired or revoked. The app returns to Sign in."""

    status_code = 401


class ForbiddenError(ServiceError):
    status_code = 403


class MissingResourceError(ServiceError):
    status_code = 404


class RaceFullError(ServiceError):
    """The only cause of status 409."""

    status_code = 409


class RuleViolationError(ServiceError):
    """The request is well formed, but a product rule refuses it."""

    status_code = 422


class RetryableError(ServiceError):
    def __init__(self, code: str, message: str, retry_after_s: int) -> None:
        super().__init__(code, message)
        self.retry_after_s = retry_after_s


class RateLimitError(RetryableError):
    status_code = 429


class UnavailableError(RetryableError):
    status_code = 503
