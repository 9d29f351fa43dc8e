from typing import Annotated
from uuid import UUID

from pydantic import Field

from trenchline.schemas import Email, Name, Schema, Text, Timestamp
from trenchline.users.models import Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

Password = Annotated[Text, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]
Token = Annotated[Text, Field(max_length=2048)]


class Account(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    can_create_projects: bool
    has_password: bool
    created_at: Timestamp


class AccountUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = Field(
        default=None, description="Language of the invitations that the user sends and receives."
    )


class PasswordChange(Schema):
    current_password: Password | None = Field(
        default=None,
        description="Not needed without a password, or within an hour of a magic-link sign-in.",
    )
    new_password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class MagicLinkRequest(Schema):
    email: Email
    language: Language | None = Field(default=None, description="Defaults to the account's.")


class MagicLinkVerification(Schema):
    code: Token


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    user: Account
