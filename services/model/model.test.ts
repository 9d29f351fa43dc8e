import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Ray, Vector3 } from 'three';
import { zipSync } from 'three/addons/libs/fflate.module.js';

import { renderTrenchWalk, TRENCH } from '@/dev/fakes/depth/syntheticTrench';
import { fuseFrames } from '@/dev/testing/scanFixtures';
import { MAX_MODEL_BYTES, type ModelFormat } from '@/domain/modelFormats';
import { encodeGlb } from '@/domain/scan/glb';

import { decodeModel, pickModelPoint } from './model';

const TEXTURED_PLY = `ply
format ascii 1.0
element vertex 3
property float x
property float y
property float z
element face 1
property list uchar int vertex_indices
property list uchar float texcoord
end_header
0 0 0
1 0 0
0 0 1
3 0 1 2 6 0 0 1 0 0 1
`;

const TEXTURED_USDA = `#usda 1.0
def Xform "Root"
{
    def Mesh "Triangle"
    {
        int[] faceVertexCounts = [3]
        int[] faceVertexIndices = [0, 1, 2]
        point3f[] points = [(0, 0, 0), (1, 0, 0), (0, 0, 1)]
        rel material:binding = </Root/Material>
    }
    def Material "Material"
    {
        token outputs:surface.connect = </Root/Material/Surface.outputs:surface>
        def Shader "Surface"
        {
            uniform token info:id = "UsdPreviewSurface"
            color3f inputs:diffuseColor.connect = </Root/Material/Texture.outputs:rgb>
        }
        def Shader "Texture"
        {
            uniform token info:id = "UsdUVTexture"
            asset inputs:file = @texture.png@
        }
    }
}`;

const trenchGlb = encodeGlb(fuseFrames(renderTrenchWalk(1)));

/** Returns `trenchGlb` with the given top-level properties of its JSON chunk replaced. */
function createGlbVariant(properties: object): Uint8Array<ArrayBuffer> {
  const binaryOffset = 20 + new DataView(trenchGlb.buffer).getUint32(12, true);
  const original = JSON.parse(Buffer.from(trenchGlb.subarray(20, binaryOffset)).toString());
  const json = Buffer.from(JSON.stringify({ ...original, ...properties }).padEnd(2048));
  const glb = Buffer.concat([trenchGlb.subarray(0, 20), json, trenchGlb.subarray(binaryOffset)]);
  glb.writeUInt32LE(glb.length, 8);
  glb.writeUInt32LE(json.length, 12);
  return new Uint8Array(glb);
}

describe('decodeModel', () => {
  it('reads a scan back so that its floor can be picked', async () => {
    const result = await decodeModel(trenchGlb, 'glb');
    const ray = new Ray(new Vector3(-0.1, 2, -1.5), new Vector3(0, -1, 0));

    const point = result.isDecoded ? pickModelPoint(result.model, ray) : null;

    expect(point?.[1]).toBeCloseTo(-TRENCH.depthM, 1);
  });

  it('decodes a textured GLB without a DOM', async () => {
    const glb = createGlbVariant({
      images: [{ bufferView: 1, mimeType: 'image/png' }],
      textures: [{ source: 0 }],
      materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
    });

    expect(await decodeModel(glb, 'glb')).toMatchObject({ model: { hasTextures: true } });
  });

  it('decodes a textured USDZ without a DOM', async () => {
    const usdz = zipSync({
      'model.usda': new Uint8Array(Buffer.from(TEXTURED_USDA)),
      'texture.png': new Uint8Array(8),
    });

    expect(await decodeModel(new Uint8Array(usdz), 'usdz')).toMatchObject({
      model: { hasTextures: true },
    });
  });

  it('reads a PLY with textured faces as a mesh', async () => {
    const result = await decodeModel(new TextEncoder().encode(TEXTURED_PLY), 'ply');

    expect(result).toMatchObject({ isDecoded: true, model: { clouds: [], hasTextures: true } });
  });

  it('refuses a GLB whose buffer is another file', async () => {
    const glb = createGlbVariant({ buffers: [{ uri: 'points.bin', byteLength: 16 }] });

    expect(await decodeModel(glb, 'glb')).toEqual({ isDecoded: false, reason: 'unreadable' });
  });

  it.each<ModelFormat>(['glb', 'usdz', 'ply'])('reports a damaged %s file', async (format) => {
    expect(await decodeModel(new Uint8Array(64).fill(7), format)).toEqual({
      isDecoded: false,
      reason: 'unreadable',
    });
  });

  it('refuses a file over the size limit', async () => {
    expect(await decodeModel(new Uint8Array(MAX_MODEL_BYTES + 1), 'glb')).toEqual({
      isDecoded: false,
      reason: 'tooLarge',
    });
  });
});

const samplesDirectory = process.env.TRENCHLINE_SAMPLES_DIRECTORY;
const describeWithSamples = samplesDirectory ? describe : describe.skip;

describeWithSamples('sample models (requires TRENCHLINE_SAMPLES_DIRECTORY)', () => {
  function readSample(name: string) {
    return new Uint8Array(readFileSync(path.join(samplesDirectory!, 'media', name)));
  }

  it.each<[string, ModelFormat]>([
    ['box_vertex_colors.glb', 'glb'],
    ['box_animated.usdz', 'usdz'],
    ['point_cloud_ascii.ply', 'ply'],
    ['bottle_binary.ply', 'ply'],
  ])('decodes %s', async (name, format) => {
    expect((await decodeModel(readSample(name), format)).isDecoded).toBe(true);
  });

  it('reports Draco compression', async () => {
    expect(await decodeModel(readSample('box_draco.glb'), 'glb')).toEqual({
      isDecoded: false,
      reason: 'compressed',
    });
  });
});
