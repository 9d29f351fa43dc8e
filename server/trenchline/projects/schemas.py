from datetime import date
from typing import Annotated

from pydantic import MISSING, Field

from trenchline.memberships.models import Role
from trenchline.projects.models import ProjectStatus, Sector
from trenchline.schemas import LongText, TrimmedText
from trenchline.sync.base_schemas import CreatePayload, RowSchema, UpdatePayload

ProjectName = Annotated[TrimmedText, Field(min_length=3, max_length=120)]
EvidenceInterval = Annotated[float, Field(ge=1, le=100_000)]


class ProjectRow(RowSchema):
    name: str
    sector: Sector
    description: str
    start_date: date
    end_date: date | None
    status: ProjectStatus
    evidence_interval_m: float


class ProjectListItem(ProjectRow):
    role: Role
    cursor: int


class ProjectCreate(CreatePayload):
    name: ProjectName
    sector: Sector
    description: LongText = ""
    start_date: date
    end_date: date | None = None
    status: ProjectStatus = ProjectStatus.PLANNING
    evidence_interval_m: EvidenceInterval = 50


class ProjectUpdate(UpdatePayload):
    name: ProjectName | MISSING = MISSING
    sector: Sector | MISSING = MISSING
    description: LongText | MISSING = MISSING
    start_date: date | MISSING = MISSING
    end_date: date | MISSING | None = MISSING
    status: ProjectStatus | MISSING = MISSING
    evidence_interval_m: EvidenceInterval | MISSING = MISSING
