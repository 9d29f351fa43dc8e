"""Account operations. Password hashing is slow, so it runs outside any transaction."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trenchline.accounts import rate_limits
from trenchline.accounts.errors import (
    InvalidCredentialsError,
    SessionExpiredError,
    WrongPasswordError,
)
from trenchline.accounts.magic_links import consume_magic_link
from trenchline.accounts.models import AuthSession, MagicLink
from trenchline.accounts.passwords import hash_password, verify_password
from trenchline.accounts.schemas import AccountUpdate, PasswordChange, SessionResponse
from trenchline.accounts.sessions import start_session
from trenchline.authentication import AccessClaims
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.memberships.users import propagate_display_name
from trenchline.users.models import User


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def get_or_create_user(session: Session, email: str) -> User:
    """A new account has no password, and the local part of `email` as its display name."""
    session.execute(
        insert(User)
        .values(email=email, display_name=email.partition("@")[0])
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return session.scalars(select(User).where(User.email == email)).one()


def get_user(session: Session, user_id: UUID, *, lock: bool = False) -> User:
    user = session.get(User, user_id, with_for_update={"key_share": True} if lock else None)
    if user is None:
        raise SessionExpiredError
    return user


def sign_in_with_password(email: str, password: str, client_address: str) -> SessionResponse:
    limits = rate_limits.get_failed_login_limits(email, client_address)
    with open_transaction() as session:
        rate_limits.check_limits(session, limits)
        user = find_user_by_email(session, email)

    is_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        _record_failure(limits)
        raise InvalidCredentialsError

    with open_transaction() as session:
        locked_user = get_user(session, user.id, lock=True)
        if locked_user.password_hash != user.password_hash:
            raise InvalidCredentialsError
        return start_session(session, locked_user, allow_password_reset=False)


def sign_in_with_magic_link(session: Session, code: str) -> SessionResponse:
    user = get_user(session, consume_magic_link(session, code), lock=True)
    return start_session(session, user, allow_password_reset=True)


def update_account(session: Session, user_id: UUID, update: AccountUpdate) -> User:
    user = get_user(session, user_id, lock=True)
    if update.language is not None:
        user.language = update.language
    if update.display_name is not None and update.display_name != user.display_name:
        user.display_name = update.display_name
        propagate_display_name(session, user)
    return user


def change_password(claims: AccessClaims, change: PasswordChange) -> User:
    """Set the password, and revoke the user's other sessions and unused magic links."""
    with open_transaction() as session:
        user = get_user(session, claims.user_id)
        reset_expires_at = _get_auth_session(session, claims).password_reset_expires_at

    is_reset = reset_expires_at is not None and reset_expires_at > get_current_time()
    if user.has_password and not is_reset:
        _require_current_password(user, change.current_password)
    password_hash = hash_password(change.new_password)

    with open_transaction() as session:
        user = get_user(session, claims.user_id, lock=True)
        auth_session = _get_auth_session(session, claims)
        user.password_hash = password_hash
        session.execute(delete(MagicLink).where(MagicLink.user_id == user.id))
        session.execute(
            delete(AuthSession).where(
                AuthSession.user_id == user.id, AuthSession.id != auth_session.id
            )
        )
    return user


def _get_auth_session(session: Session, claims: AccessClaims) -> AuthSession:
    auth_session = session.scalar(select(AuthSession).where(AuthSession.id == claims.session_id))
    if auth_session is None:
        raise SessionExpiredError
    return auth_session


def _require_current_password(user: User, password: str | None) -> None:
    limits = rate_limits.get_failed_password_change_limits(user.email)
    with open_transaction() as session:
        rate_limits.check_limits(session, limits)
    if password is None or not verify_password(password, user.password_hash):
        _record_failure(limits)
        raise WrongPasswordError


def _record_failure(limits: list[rate_limits.RateLimit]) -> None:
    with open_transaction() as session:
        rate_limits.consume_limits(session, limits)
