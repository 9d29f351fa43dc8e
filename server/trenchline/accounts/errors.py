from trenchline.errors import ApiError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email or password is incorrect.")


class SessionExpiredError(UnauthenticatedError):
    """Makes the app return to its sign-in screen."""

    code = "session_expired"

    def __init__(self) -> None:
        super().__init__("The session is expired or revoked.")


class InvalidMagicLinkError(UnauthenticatedError):
    code = "invalid_magic_link"

    def __init__(self) -> None:
        super().__init__("code is unknown, expired or already used.")


class WrongPasswordError(ApiError):
    code = "wrong_password"

    def __init__(self) -> None:
        super().__init__("currentPassword is missing or incorrect.")


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit_name} exceeded. Retry after {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )
