"""Committed rows for arranging tests. Keyword arguments override model attributes."""

from datetime import date
from typing import Any, TypeVar
from uuid import uuid4

from trenchline.authentication import create_access_token
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.memberships.models import Membership, MembershipState, ProjectUser, Role
from trenchline.projects.models import Project, ProjectStatus, Sector
from trenchline.sync.changes import lock_project, record_change
from trenchline.sync.columns import ProjectRow
from trenchline.users.models import User

RowT = TypeVar("RowT", bound=ProjectRow)


def get_auth_headers(user: User) -> dict[str, str]:
    return {"Authorization": f"Bearer {create_access_token(user.id)}"}


def create_email() -> str:
    return f"{uuid4().hex}@example.com"


def create_user(**overrides: Any) -> User:
    defaults = {
        "email": create_email(),
        "display_name": "Robin Weber",
        "first_signed_in_at": get_current_time(),
    }
    user = User(**defaults | overrides)
    with open_transaction() as session:
        session.add(user)
    return user


def create_project(manager: User, **overrides: Any) -> Project:
    defaults = {
        "name": "Pipe Lane",
        "sector": Sector.FIBRE,
        "description": "",
        "start_date": date(2027, 1, 4),
        "status": ProjectStatus.ACTIVE,
        "evidence_interval_m": 50,
        "cursor": 1,
        "change_sequence": 1,
    }
    project = Project(**_get_row_defaults(manager) | defaults | overrides)
    with open_transaction() as session:
        session.add(project)
    create_membership(project, manager, Role.MANAGER)
    return project


def create_membership(
    project: Project, user: User, role: Role, state: MembershipState = MembershipState.ACTIVE
) -> Membership:
    with open_transaction() as session:
        project_user = ProjectUser(
            id=user.id, project_id=project.id, display_name=user.display_name
        )
        record_change(lock_project(session, project.id), project_user)
        session.add(project_user)
    return create_row(
        Membership, project, user, user_id=user.id, email=user.email, role=role, state=state
    )


def create_member(project: Project, role: Role) -> User:
    user = create_user()
    create_membership(project, user, role)
    return user


def create_row(model: type[RowT], project: Project, author: User, **values: Any) -> RowT:
    """Insert a row directly, bypassing the outbox rules."""
    row = model(**_get_row_defaults(author) | {"project_id": project.id} | values)
    with open_transaction() as session:
        record_change(lock_project(session, project.id), row)
        session.add(row)
    return row


def _get_row_defaults(author: User) -> dict[str, Any]:
    now = get_current_time()
    return {
        "id": uuid4(),
        "version": 1,
        "created_at": now,
        "created_by": author.id,
        "updated_at": now,
        "updated_by": author.id,
    }
