from functools import partial

from trenchline.exports.archive.builder import build_archive
from trenchline.exports.as_built import build_gis_export
from trenchline.exports.gis_writers import write_geojson, write_geopackage, write_shapefile_zip
from trenchline.exports.jobs import ExportFormat
from trenchline.exports.models import ExportKind

FORMAT_BY_KIND = {
    ExportKind.ZIP: ExportFormat(build_archive, ".zip"),
    ExportKind.GEOJSON: ExportFormat(partial(build_gis_export, write_geojson), ".geojson"),
    ExportKind.GEOPACKAGE: ExportFormat(partial(build_gis_export, write_geopackage), ".gpkg"),
    ExportKind.SHAPEFILE: ExportFormat(
        partial(build_gis_export, write_shapefile_zip), " Shapefile.zip"
    ),
}
