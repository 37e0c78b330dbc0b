"""The error hierarchy. code is stable for clients, and message is shown to the rider."""


class ApiError(Exception):
    status_code = 500

    def __init__(self, code: str, message: str, **details: object) -> None:
        """details become additional camelCase fields of the response."""
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401


class TierLimitError(ApiError):
    status_code = 402


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
