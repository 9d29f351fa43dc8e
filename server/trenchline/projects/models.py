from datetime import date
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import VersionedRow


class Sector(StrEnum):
    FIBRE = "fibre"
    CIVIL = "civil"
    POWER = "power"
    GAS = "gas"
    WATER = "water"
    HEAT = "heat"
    MUNICIPAL = "municipal"
    OTHER = "other"


class ProjectStatus(StrEnum):
    PLANNING = "planning"
    ACTIVE = "active"
    DONE = "done"
    ARCHIVED = "archived"


class Project(VersionedRow):
    __tablename__ = "projects"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 3 AND 120", name="name_length"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint("evidence_interval_m > 0", name="evidence_interval_positive"),
    )

    name: Mapped[str]
    sector: Mapped[Sector]
    description: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    status: Mapped[ProjectStatus]
    evidence_interval_m: Mapped[float]
    # The highest change_sequence assigned in this project.
    cursor: Mapped[int] = mapped_column(BigInteger)
    # The highest sequence of the project's history entries.
    history_cursor: Mapped[int] = mapped_column(BigInteger, default=0)
