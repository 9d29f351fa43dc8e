from fastapi import APIRouter

from trenchline.authentication import CurrentUserId
from trenchline.database import open_transaction
from trenchline.projects.schemas import ProjectListItem
from trenchline.projects.service import list_member_projects

router = APIRouter(tags=["projects"])


@router.get("/projects")
def list_projects(user_id: CurrentUserId) -> list[ProjectListItem]:
    with open_transaction() as session:
        return list_member_projects(session, user_id)
