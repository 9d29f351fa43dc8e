from trenchline.features.models import Feature
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.work.models import Task


def add_status_changed_at(changes: ChangeSet, row: Task | Feature, values: Values) -> Values:
    """Add the time of the edit to `values` if they change the row's status or progress."""
    names = values.keys() & {"status", "progress"}
    if all(values[name] == getattr(row, name) for name in names):
        return values
    latest_change = max(changes.changed_at, row.status_changed_at or changes.changed_at)
    return values | {"status_changed_at": latest_change}
