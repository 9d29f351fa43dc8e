import { GlobalFonts, createCanvas } from '@napi-rs/canvas';
import path from 'node:path';

import { TILE_SIZE } from '@/domain/geometry/mercator';
import type { TileAddress } from '@/domain/map/tiles';

import { drawTownTile, type TownStyle } from './drawTownTile';

export const TOWN_ATTRIBUTION = 'Lindenau demo map';
export const TOWN_MAX_ZOOM = 18;

GlobalFonts.registerFromPath(path.resolve('assets/fonts/Inter-Medium.ttf'), 'Inter-Medium');

/** Node only. */
export function renderTilePng(tile: TileAddress, style: TownStyle = 'standard'): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE, TILE_SIZE);
  drawTownTile(canvas.getContext('2d'), tile, style);
  return canvas.encode('png');
}
