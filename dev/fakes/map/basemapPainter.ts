import { drawTownTile, type TownStyle } from '@/dev/town/drawTownTile';
import type { FilesAdapter } from '@/device/files/types';
import { GRID_TILE_BASE64 } from '@/device/map/gridTile';
import type { Basemap, OfflineTiles } from '@/device/map/types';
import { TILE_SIZE, getWorldSize, projectToWorld } from '@/domain/geometry/mercator';
import type { Viewport } from '@/domain/map/camera';
import { getTilePath, type TileAddress } from '@/domain/map/tiles';

const TILE_PIXEL_RATIO = 2.5;
const MAX_CACHED_TILE_COUNT = 80;

function renderTownTile(tile: TileAddress, style: TownStyle): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TILE_SIZE * TILE_PIXEL_RATIO;
  const context = canvas.getContext('2d')!;
  context.scale(TILE_PIXEL_RATIO, TILE_PIXEL_RATIO);
  drawTownTile(context, tile, style);
  return canvas;
}

/** Paints basemaps onto a canvas. `onTileLoad` asks for a repaint when an image has been decoded. */
export function createBasemapPainter(files: FilesAdapter, onTileLoad: () => void) {
  const images = new Map<string, CanvasImageSource | null>();
  let paintedType: Basemap['type'] | undefined;
  const gridImage = new Image();
  gridImage.onload = onTileLoad;
  gridImage.src = `data:image/png;base64,${GRID_TILE_BASE64}`;

  async function loadStoredTile(path: string) {
    if ((await files.getSize(path)) !== null) {
      images.set(path, await createImageBitmap(new Blob([await files.readBytes(path)])));
      onTileLoad();
    }
  }

  function getStoredTile({ directory }: OfflineTiles, tile: TileAddress) {
    const path = getTilePath(directory, tile);
    if (!images.has(path)) {
      images.set(path, null);
      void loadStoredTile(path);
    }
    return images.get(path);
  }

  function getTownTile(style: TownStyle, tile: TileAddress) {
    const key = getTilePath(style, tile);
    if (!images.has(key)) images.set(key, renderTownTile(tile, style));
    return images.get(key);
  }

  function paintLayer(
    context: CanvasRenderingContext2D,
    { camera, size }: Viewport,
    maxZoom: number,
    getImage: (tile: TileAddress) => CanvasImageSource | null | undefined,
  ) {
    const z = Math.min(Math.round(camera.zoom), maxZoom);
    const worldSize = getWorldSize(camera.zoom);
    const tileSize = worldSize / 2 ** z;
    const [centerX, centerY] = projectToWorld(camera.center);
    const left = centerX * worldSize - size.width / 2;
    const top = centerY * worldSize - size.height / 2;
    // Half a point of overlap hides the seams between tiles at fractional offsets.
    const drawnSize = tileSize + 0.5;
    for (let x = Math.floor(left / tileSize); x * tileSize < left + size.width; x++) {
      for (let y = Math.floor(top / tileSize); y * tileSize < top + size.height; y++) {
        const image = getImage({ z, x, y });
        if (image) {
          context.drawImage(image, x * tileSize - left, y * tileSize - top, drawnSize, drawnSize);
        }
      }
    }
  }

  return function paintBasemap(canvas: HTMLCanvasElement, viewport: Viewport, basemap: Basemap) {
    // Tiles that were missing may have been downloaded since the basemap was last shown.
    if (images.size > MAX_CACHED_TILE_COUNT || basemap.type !== paintedType) images.clear();
    paintedType = basemap.type;
    canvas.width = viewport.size.width * devicePixelRatio;
    canvas.height = viewport.size.height * devicePixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(devicePixelRatio, devicePixelRatio);
    if (basemap.type !== 'offline') {
      paintLayer(context, viewport, Infinity, (tile) => getTownTile(basemap.type, tile));
      return;
    }
    paintLayer(context, viewport, Infinity, () => gridImage);
    const { tiles } = basemap;
    if (tiles) paintLayer(context, viewport, tiles.maxZoom, (tile) => getStoredTile(tiles, tile));
  };
}
