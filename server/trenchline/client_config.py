from fastapi import APIRouter, Depends
from pydantic import Field

from trenchline.authentication import get_current_user_id
from trenchline.files.schemas import FileRules
from trenchline.schemas import Schema
from trenchline.settings import get_settings

router = APIRouter(tags=["config"])


class TileSource(Schema):
    url_template: str = Field(description="Raster XYZ URL with {z}, {x} and {y} placeholders.")
    attribution: str
    max_zoom: int


class ClientConfig(Schema):
    tile_source: TileSource | None
    file_rules: FileRules


# Requires authentication because the tile URL usually contains the operator's API key.
@router.get("/config", dependencies=[Depends(get_current_user_id)])
async def get_config() -> ClientConfig:
    return ClientConfig(tile_source=_get_tile_source(), file_rules=FileRules())


def _get_tile_source() -> TileSource | None:
    settings = get_settings()
    if settings.tile_url_template is None:
        return None
    return TileSource(
        url_template=settings.tile_url_template,
        attribution=settings.tile_attribution,
        max_zoom=settings.tile_max_zoom,
    )
