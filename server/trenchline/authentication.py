"""Access tokens. Verifying one needs no database connection."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trenchline.clock import get_current_time
from trenchline.errors import UnauthenticatedError
from trenchline.settings import get_settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime
    session_id: UUID | None


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), ALGORITHM)


def create_access_token(user_id: UUID, session_id: UUID | None = None) -> str:
    settings = get_settings()
    expires_at = get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {"sub": str(user_id), "aud": ACCESS_AUDIENCE, "exp": expires_at}
    if session_id is not None:
        claims["sid"] = str(session_id)
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def verify_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[ALGORITHM],
            audience=ACCESS_AUDIENCE,
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid or expired.") from error
    return AccessClaims(
        user_id=UUID(claims["sub"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
        session_id=UUID(claims["sid"]) if "sid" in claims else None,
    )


async def get_current_claims(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> AccessClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token.")
    return verify_access_token(credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(get_current_claims)]


async def get_current_user_id(claims: CurrentClaims) -> UUID:
    return claims.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
