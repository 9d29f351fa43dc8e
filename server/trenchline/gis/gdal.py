"""The only module that imports pyogrio, because GDAL must be configured before it loads.

GDAL identifies a file by its content and follows the references inside it. Unrestricted, an
uploaded VRT document or a GeoPackage virtual table reads local files and URLs.
"""

import os

ALLOWED_DRIVERS = frozenset({"DXF", "ESRI Shapefile", "GPKG", "GPX", "MEM"})

# GDAL has no allow list, so this names every other vector driver of the pyogrio wheel.
_SKIPPED_DRIVERS = (
    "ADBC,AIVector,AmigoCloud,AVCBin,AVCE00,Carto,CSV,CSW,DGN,EDIGEO,EEDA,Elasticsearch,"
    "ESRIJSON,FlatGeobuf,GDALG,GeoJSON,GeoJSONSeq,GeoRSS,GML,GPSBabel,GTFS,HTTP,Idrisi,JML,"
    "JSONFG,KML,LIBKML,LVBAG,MapInfo File,MapML,MBTiles,MiraMonVector,MVT,NGW,OAPIF,ODS,"
    "OGCAPI,OGR_GMT,OGR_PDS,OGR_VRT,OpenFileGDB,OSM,PCIDSK,PDF,PDS4,PGDUMP,PLSCENES,PMTiles,"
    "S57,Selafin,SQLite,SXF,TopoJSON,VDV,VFK,VICAR,WAsP,WFS,XLSX"
)

os.environ.update(
    GDAL_SKIP=_SKIPPED_DRIVERS,
    SPATIALITE_LOAD="NO",
    OGR_SQLITE_STATIC_VIRTUAL_OGR="NO",
    PROJ_NETWORK="OFF",
    # Degrees per segment of an arc: 1.5 cm from the true curve at a radius of 100 m.
    OGR_ARC_STEPSIZE="2",
)

import pyogrio  # noqa: E402
from pyogrio import errors, list_layers, raw, set_gdal_config_options  # noqa: E402

__all__ = ["check_drivers", "errors", "list_layers", "raw", "set_gdal_config_options"]


def check_drivers() -> None:
    """Refuse to open uploads with a GDAL build that has a driver missing from the skip list."""
    unexpected_drivers = set(pyogrio.list_drivers()) - ALLOWED_DRIVERS
    if unexpected_drivers:
        raise RuntimeError(f"GDAL_SKIP does not cover the drivers {sorted(unexpected_drivers)}")
