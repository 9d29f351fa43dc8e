import { GLB_MIME_TYPE } from './scan/glb';

const MODEL_FORMATS = ['glb', 'usdz', 'ply'] as const;

export type ModelFormat = (typeof MODEL_FORMATS)[number];

/** The viewer holds a model in memory about three times: file, geometry and GPU buffers. */
export const MAX_MODEL_BYTES = 64 * 1024 * 1024;

const MIME_TYPES: Record<ModelFormat, string> = {
  glb: GLB_MIME_TYPE,
  usdz: 'model/vnd.usdz+zip',
  ply: 'model/ply',
};

/** The viewer's format for a file, or null if the file is not a 3D model. */
export function getModelFormat(file: { name: string; mime: string }): ModelFormat | null {
  const name = file.name.toLowerCase();
  return (
    MODEL_FORMATS.find((format) => file.mime === MIME_TYPES[format]) ??
    MODEL_FORMATS.find((format) => name.endsWith(`.${format}`)) ??
    null
  );
}
