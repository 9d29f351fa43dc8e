import type { PointCloud } from './pointCloud';

export const GLB_MIME_TYPE = 'model/gltf-binary';

const GLB_MAGIC = 0x46546c67;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const FILE_HEADER_BYTE_COUNT = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;
const GL = { points: 0, unsignedByte: 5121, float: 5126, arrayBuffer: 34962 };

function getBounds(positions: Float32Array): { min: number[]; max: number[] } {
  const ranges = [0, 1, 2].map((axis) => {
    let min = Infinity;
    let max = -Infinity;
    for (let offset = axis; offset < positions.length; offset += 3) {
      const value = positions[offset]!;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    return { min, max };
  });
  return { min: ranges.map(({ min }) => min), max: ranges.map(({ max }) => max) };
}

function createGltfDocument({ pointCount: count, positions, colors }: PointCloud) {
  const primitive = { mode: GL.points, attributes: { POSITION: 0, COLOR_0: 1 }, material: 0 };
  return {
    asset: { version: '2.0', generator: 'Trenchline' },
    extensionsUsed: ['KHR_materials_unlit'],
    scene: 0,
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [primitive] }],
    materials: [{ extensions: { KHR_materials_unlit: {} } }],
    accessors: [
      { bufferView: 0, componentType: GL.float, type: 'VEC3', count, ...getBounds(positions) },
      { bufferView: 1, componentType: GL.unsignedByte, normalized: true, type: 'VEC4', count },
    ],
    bufferViews: [
      { buffer: 0, byteLength: positions.byteLength, target: GL.arrayBuffer },
      {
        buffer: 0,
        byteOffset: positions.byteLength,
        byteLength: colors.byteLength,
        target: GL.arrayBuffer,
      },
    ],
    buffers: [{ byteLength: positions.byteLength + colors.byteLength }],
  };
}

/** Encodes a point cloud as binary glTF 2.0, at 16 bytes per point. */
export function encodeGlb(cloud: PointCloud): Uint8Array<ArrayBuffer> {
  if (cloud.pointCount === 0) throw new Error('glTF requires a pointCount of at least 1.');

  const json = JSON.stringify(createGltfDocument(cloud));
  const jsonBytes = new TextEncoder().encode(json.padEnd(Math.ceil(json.length / 4) * 4));
  const binaryByteCount = cloud.positions.byteLength + cloud.colors.byteLength;
  const jsonOffset = FILE_HEADER_BYTE_COUNT + CHUNK_HEADER_BYTE_COUNT;
  const binaryOffset = jsonOffset + jsonBytes.length + CHUNK_HEADER_BYTE_COUNT;
  const glb = new Uint8Array(binaryOffset + binaryByteCount);

  new Uint32Array(glb.buffer).set([GLB_MAGIC, 2, glb.length, jsonBytes.length, JSON_CHUNK_TYPE]);
  glb.set(jsonBytes, jsonOffset);
  new Uint32Array(glb.buffer, jsonOffset + jsonBytes.length).set([
    binaryByteCount,
    BINARY_CHUNK_TYPE,
  ]);
  new Float32Array(glb.buffer, binaryOffset).set(cloud.positions);
  glb.set(cloud.colors, binaryOffset + cloud.positions.byteLength);
  return glb;
}
