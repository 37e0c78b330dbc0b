"""Failures of a platform call. Messages hold no URL query or body, which can contain tokens."""


class PlatformError(Exception):
    """The call failed. A write may have taken effect nevertheless."""


class RateLimitedError(PlatformError):
    def __init__(self, retry_after_s: float) -> None:
        super().__init__(f"rate limit exceeded, retry_after_s={retry_after_s:.0f}")
        self.retry_after_s = retry_after_s


class AuthenticationError(PlatformError):
    """The platform no longer accepts the token or the authorization code."""


class ForbiddenError(PlatformError):
    """The rider has not granted the permission that the call needs."""


class RejectedError(PlatformError):
    """The request is invalid, so repeating it gives the same result."""


class ResourceMissingError(RejectedError):
    """The resource does not exist on the platform."""
