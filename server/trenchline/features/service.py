from trenchline.features.geometry import measure_geometry
from trenchline.features.models import Feature, FeatureKind
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.status import add_status_changed_at


def create_feature(changes: ChangeSet, values: Values) -> Feature:
    return changes.create(Feature, values | _measure(values["kind"], values["geometry"]))


def update_feature(changes: ChangeSet, feature: Feature, values: Values) -> None:
    if values.keys() & {"geometry", "length_m", "area_m2"}:
        values = values | _measure(feature.kind, values.get("geometry", feature.geometry))
    changes.update(feature, add_status_changed_at(changes, feature, values))


def _measure(kind: FeatureKind, geometry: Values) -> Values:
    measures = measure_geometry(kind, geometry)
    return {"length_m": measures.length_m, "area_m2": measures.area_m2}
