from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from trenchline.database import open_transaction
from trenchline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health() -> Health:
    """Checks PostgreSQL only, because sync works without Redis."""
    with open_transaction() as session:
        session.execute(select(1))
    return Health(status="ok")
