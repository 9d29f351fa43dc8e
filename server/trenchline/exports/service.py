from functools import cache
from zoneinfo import available_timezones

from trenchline.errors import ValidationFailedError
from trenchline.exports.models import Export, ExportState
from trenchline.files.references import reject_file_of_other_project
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet

get_time_zone_names = cache(available_timezones)


def create_export(changes: ChangeSet, values: Values) -> Export:
    period_start, period_end = values["period_start"], values["period_end"]
    if period_start and period_end and period_end < period_start:
        raise ValidationFailedError("payload.periodEnd: must not precede periodStart")
    if values["time_zone"] not in get_time_zone_names():
        raise ValidationFailedError("payload.timeZone: must be an IANA time zone name")
    if pdf_file_id := values["pdf_file_id"]:
        reject_file_of_other_project(changes.session, changes.project.id, pdf_file_id, "pdfFileId")
    return changes.create(Export, values | {"state": ExportState.QUEUED, "progress": 0})
