"""Imports every module that declares a table, so that `metadata` is complete."""

import trenchline.accounts.models
import trenchline.documents.models
import trenchline.exports.models
import trenchline.features.models
import trenchline.files.models
import trenchline.history.models
import trenchline.imports.models
import trenchline.mail.models
import trenchline.memberships.models
import trenchline.outbox.models
import trenchline.projects.models
import trenchline.reports.models
import trenchline.scans.models
import trenchline.sync.models
import trenchline.users.models
import trenchline.work.models
from trenchline.database import Base

metadata = Base.metadata
