"""Sessions and their rotating refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from trenchline.accounts.errors import SessionExpiredError
from trenchline.accounts.models import AuthSession
from trenchline.accounts.schemas import Account, SessionResponse
from trenchline.authentication import ALGORITHM, create_access_token, get_signing_key
from trenchline.clock import get_current_time
from trenchline.memberships.users import activate_memberships
from trenchline.users.models import User

REFRESH_AUDIENCE = "refresh"
SESSION_IDLE_LIFETIME = timedelta(days=90)
PASSWORD_RESET_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class RefreshClaims:
    session_id: UUID
    generation: int


def start_session(session: Session, user: User, *, allow_password_reset: bool) -> SessionResponse:
    now = get_current_time()
    auth_session = AuthSession(
        user_id=user.id,
        expires_at=now + SESSION_IDLE_LIFETIME,
        password_reset_expires_at=now + PASSWORD_RESET_LIFETIME if allow_password_reset else None,
    )
    session.add(auth_session)
    if user.first_signed_in_at is None:
        user.first_signed_in_at = now
    session.flush()
    activate_memberships(session, user)
    return _create_response(auth_session, user)


def renew_session(session: Session, refresh_token: str) -> SessionResponse:
    """Exchange the newest refresh token, or its predecessor, for the next pair of tokens.

    The predecessor stays valid until its successor is used, because the response that carried
    the successor may never have reached the device.
    """
    claims = _decode_refresh_token(refresh_token)
    if claims is None:
        raise SessionExpiredError
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    now = get_current_time()
    if auth_session is None or auth_session.expires_at <= now:
        raise SessionExpiredError
    if claims.generation < auth_session.generation - 1:
        raise SessionExpiredError

    auth_session.generation = claims.generation + 1
    auth_session.expires_at = now + SESSION_IDLE_LIFETIME
    user = session.get_one(User, auth_session.user_id)
    # Covers an invitation that committed concurrently with the user's first sign-in.
    activate_memberships(session, user)
    return _create_response(auth_session, user)


def end_session(session: Session, refresh_token: str) -> None:
    if claims := _decode_refresh_token(refresh_token):
        session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))


def _create_response(auth_session: AuthSession, user: User) -> SessionResponse:
    return SessionResponse(
        access_token=create_access_token(user.id, auth_session.id),
        refresh_token=_encode_refresh_token(auth_session),
        user=Account.model_validate(user),
    )


def _encode_refresh_token(auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "aud": REFRESH_AUDIENCE,
        "exp": auth_session.expires_at,
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
    }
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def _decode_refresh_token(refresh_token: str) -> RefreshClaims | None:
    try:
        claims = jwt.decode(
            refresh_token,
            get_signing_key(),
            algorithms=[ALGORITHM],
            audience=REFRESH_AUDIENCE,
        )
    except jwt.InvalidTokenError:
        return None
    return RefreshClaims(UUID(claims["sid"]), claims["generation"])
