from trenchline.scans.models import Scan
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet


def create_scan(changes: ChangeSet, values: Values) -> Scan:
    captured_at = values["captured_at"] or changes.changed_at
    return changes.create(Scan, values | {"captured_at": captured_at})
