from typing import Literal
from uuid import UUID

from trenchline.accounts.schemas import Token
from trenchline.schemas import Schema


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    access_token: Token


class ConnectionMessage(Schema):
    """After `ready` the client pulls every project, because it may have missed changes."""

    type: Literal["ready", "heartbeat"]


class ProjectMessage(Schema):
    type: Literal["projectChanged", "projectRemoved"]
    project_id: UUID


ServerMessage = ConnectionMessage | ProjectMessage
