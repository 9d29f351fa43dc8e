from uuid import UUID

from trenchline.memberships.models import MembershipState, Role
from trenchline.schemas import Email, Schema
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload


class MembershipRow(ProjectRowSchema):
    user_id: UUID
    role: Role
    state: MembershipState
    email: str
    invited_email: str | None


class MembershipCreate(CreatePayload):
    invited_email: Email
    role: Role


class MembershipUpdate(UpdatePayload):
    role: Role


class UserRow(Schema):
    id: UUID
    display_name: str
