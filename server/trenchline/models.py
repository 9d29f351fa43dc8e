"""Imports every module that declares a table, so that `metadata` is complete."""

import trenchline.memberships.models
import trenchline.projects.models
import trenchline.users.models  # noqa: F401
from trenchline.database import Base

metadata = Base.metadata
