import { Cache, LoadingManager, Mesh, Points, type Object3D } from 'three';
import { unzipSync, zipSync } from 'three/addons/libs/fflate.module.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { PLYLoader } from 'three/addons/loaders/PLYLoader.js';
import { USDLoader } from 'three/addons/loaders/USDLoader.js';

import { MAX_MODEL_BYTES, type ModelFormat } from '@/domain/modelFormats';

/** three decodes images through the DOM, which Hermes lacks, so textures are left out. */
export interface ParsedModel {
  root: Object3D;
  hasTextures: boolean;
}

const COMPRESSION_EXTENSION = /draco|meshopt/i;
const GLB_JSON_OFFSET = 20;
const USD_LAYER_NAME = /\.usd[ac]?$/i;
const BLANK_IMAGE_URL = 'blank-image';

export class CompressedModelError extends Error {}

async function parseGlb(buffer: ArrayBuffer): Promise<ParsedModel> {
  const jsonByteCount = new DataView(buffer).getUint32(12, true);
  const json = new TextDecoder().decode(new Uint8Array(buffer, GLB_JSON_OFFSET, jsonByteCount));
  const { extensionsRequired = [], textures = [] } = JSON.parse(json);
  const compression = extensionsRequired.find((name: string) => COMPRESSION_EXTENSION.test(name));
  if (compression) throw new CompressedModelError(`${compression} requires WebAssembly.`);

  const manager = new LoadingManager().setURLModifier((url) => {
    throw new Error(`The GLB refers to the external resource ${url.slice(0, 100)}.`);
  });
  const { scene } = await new GLTFLoader(manager)
    .register((parser) => ({
      name: 'skipTextures',
      beforeRoot() {
        parser.assignTexture = async () => null;
        return null;
      },
    }))
    .parseAsync(buffer, '');
  return { root: scene, hasTextures: textures.length > 0 };
}

function removeUsdzImages(buffer: ArrayBuffer): ArrayBuffer {
  let layerByteCount = 0;
  const layers = unzipSync(new Uint8Array(buffer), {
    filter({ name, originalSize }) {
      if (!USD_LAYER_NAME.test(name)) return false;
      layerByteCount += originalSize;
      if (layerByteCount > MAX_MODEL_BYTES) {
        throw new Error(`The USDZ layers expand to more than ${MAX_MODEL_BYTES} bytes.`);
      }
      return true;
    },
  });
  return new Uint8Array(zipSync(layers, { level: 0 })).buffer;
}

async function parseUsdz(buffer: ArrayBuffer): Promise<ParsedModel> {
  // USDLoader has no option to skip textures. Every request is answered from the cache instead.
  Cache.enabled = true;
  Cache.add(`image:${BLANK_IMAGE_URL}`, { complete: true });
  let hasTextures = false;
  const manager = new LoadingManager().setURLModifier(() => {
    hasTextures = true;
    return BLANK_IMAGE_URL;
  });
  const root = new USDLoader(manager).parse(removeUsdzImages(buffer));
  return { root, hasTextures };
}

const MAX_PLY_HEADER_BYTES = 4096;

/** The geometry does not tell: PLYLoader drops the index if faces have texture coordinates. */
function hasPlyFaces(buffer: ArrayBuffer): boolean {
  const header = String.fromCharCode(...new Uint8Array(buffer.slice(0, MAX_PLY_HEADER_BYTES)));
  return /^element face [1-9]/m.test(header);
}

async function parsePly(buffer: ArrayBuffer): Promise<ParsedModel> {
  const geometry = new PLYLoader().parse(buffer);
  const root = hasPlyFaces(buffer) ? new Mesh(geometry) : new Points(geometry);
  return { root, hasTextures: geometry.hasAttribute('uv') };
}

const PARSERS = { glb: parseGlb, usdz: parseUsdz, ply: parsePly };

export function parseModel(buffer: ArrayBuffer, format: ModelFormat): Promise<ParsedModel> {
  return PARSERS[format](buffer);
}
