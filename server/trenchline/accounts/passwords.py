import unicodedata

from passlib.context import CryptContext

# Plain bcrypt ignores every byte after the 72nd.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes equally long without a `password_hash`, so timing does not reveal an account."""
    return password_context.verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send "ü" as one code point or two.
    return unicodedata.normalize("NFKC", password)
