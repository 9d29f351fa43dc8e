import hashlib
import secrets
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from trenchline.accounts.errors import InvalidMagicLinkError
from trenchline.accounts.models import MagicLink
from trenchline.clock import get_current_time
from trenchline.settings import get_settings
from trenchline.users.models import Language, User

LANDING_PAGE_PATH = "/auth/magic"
CODE_BYTES = 32


def create_magic_link(session: Session, user: User, language: Language, lifetime: timedelta) -> str:
    """Return the URL of a new link. Only the hash of its code is stored."""
    code = secrets.token_hex(CODE_BYTES)
    expires_at = get_current_time() + lifetime
    session.add(MagicLink(code_sha256=_hash_code(code), user_id=user.id, expires_at=expires_at))
    query = urlencode({"language": language, "code": code})
    return f"{get_settings().public_url}{LANDING_PAGE_PATH}?{query}"


def consume_magic_link(session: Session, code: str) -> UUID:
    """Invalidate `code` and return the id of its user."""
    user_id = session.scalar(
        delete(MagicLink)
        .where(MagicLink.code_sha256 == _hash_code(code), MagicLink.expires_at > get_current_time())
        .returning(MagicLink.user_id)
    )
    if user_id is None:
        raise InvalidMagicLinkError
    return user_id


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
