import {
  Box3,
  BufferAttribute,
  Color,
  DoubleSide,
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  Points,
  PointsMaterial,
  Raycaster,
  Vector3,
  type Material,
  type Object3D,
  type Ray,
} from 'three';

import { MAX_MODEL_BYTES, type ModelFormat } from '@/domain/modelFormats';
import { pickSurfacePoint } from '@/domain/scan/measurement';
import type { Vector } from '@/domain/scan/vector';

import { CompressedModelError, parseModel } from './parseModel';

export interface Model {
  root: Object3D;
  bounds: Box3;
  /** Point clouds among the descendants of `root`. */
  clouds: Points[];
  /** The file has textures, which the viewer does not draw. */
  hasTextures: boolean;
}

export type ModelFailureReason = 'tooLarge' | 'compressed' | 'unreadable';

export type ModelResult =
  { isDecoded: true; model: Model } | { isDecoded: false; reason: ModelFailureReason };

/** three scales points as if the field of view were 90°, and discs need to overlap a little. */
const POINT_SIZE_PER_SPACING = 3;
/** Keeps the points of a sparse cloud apart, so that its shape can be seen. */
const MAX_POINT_SIZE_PER_LENGTH = 0.03;

/** Shades a cloud from blue at the bottom to white at the top; in one colour it has no depth. */
function addHeightColors({ geometry }: Points, { min, max }: Box3): void {
  const positions = geometry.getAttribute('position');
  const colors = new BufferAttribute(new Float32Array(positions.count * 3), 3);
  for (let index = 0; index < positions.count; index++) {
    const height = MathUtils.inverseLerp(min.y, max.y, positions.getY(index));
    colors.setXYZ(index, MathUtils.lerp(0.03, 1, height), MathUtils.lerp(0.15, 1, height), 1);
  }
  geometry.setAttribute('color', colors);
}

function createPointsMaterial({ geometry }: Points, bounds: Box3): Material {
  const [length = 0, width = 0] = bounds
    .getSize(new Vector3())
    .toArray()
    .sort((left, right) => right - left);
  const spacing = Math.sqrt((length * width) / geometry.getAttribute('position').count);
  const material = new PointsMaterial({
    size: Math.min(spacing * POINT_SIZE_PER_SPACING, length * MAX_POINT_SIZE_PER_LENGTH),
    vertexColors: true,
  });
  material.onBeforeCompile = (shader) => {
    shader.fragmentShader = shader.fragmentShader.replace(
      'void main() {',
      'void main() { if (distance(gl_PointCoord, vec2(0.5)) > 0.5) discard;',
    );
  };
  return material;
}

/** A matte material: without an environment map, metallic materials render black. */
function createMeshMaterial({ geometry }: Mesh, source: Material): Material {
  return new MeshLambertMaterial({
    color: 'color' in source && source.color instanceof Color ? source.color : 0xffffff,
    vertexColors: geometry.hasAttribute('color'),
    flatShading: !geometry.hasAttribute('normal'),
    side: DoubleSide,
  });
}

function replaceMaterials(root: Object3D, bounds: Box3): void {
  root.traverse((object) => {
    if (object instanceof Points) {
      if (!object.geometry.hasAttribute('color')) addHeightColors(object, bounds);
      object.material = createPointsMaterial(object, bounds);
    } else if (object instanceof Mesh) {
      object.material = Array.isArray(object.material)
        ? object.material.map((source: Material) => createMeshMaterial(object, source))
        : createMeshMaterial(object, object.material);
    }
  });
}

/** Never rejects: a file that cannot be shown gives the reason instead. */
export async function decodeModel(
  bytes: Uint8Array<ArrayBuffer>,
  format: ModelFormat,
): Promise<ModelResult> {
  if (bytes.length > MAX_MODEL_BYTES) return { isDecoded: false, reason: 'tooLarge' };
  const buffer =
    bytes.length === bytes.buffer.byteLength ? bytes.buffer : Uint8Array.from(bytes).buffer;
  try {
    const { root, hasTextures } = await parseModel(buffer, format);
    const bounds = new Box3().setFromObject(root);
    const diagonal = bounds.getSize(new Vector3()).length();
    if (!Number.isFinite(diagonal) || diagonal === 0) {
      return { isDecoded: false, reason: 'unreadable' };
    }
    replaceMaterials(root, bounds);
    const clouds = root
      .getObjectsByProperty('isPoints', true)
      .filter((object) => object instanceof Points);
    return { isDecoded: true, model: { root, bounds, clouds, hasTextures } };
  } catch (error) {
    const reason = error instanceof CompressedModelError ? 'compressed' : 'unreadable';
    return { isDecoded: false, reason };
  }
}

/** Packed x, y, z in the cloud's own space. */
export function getCloudPositions(cloud: Points): ArrayLike<number> {
  const attribute = cloud.geometry.getAttribute('position');
  return 'isInterleavedBufferAttribute' in attribute ? attribute.clone().array : attribute.array;
}

function pickCloudPoint(cloud: Points, ray: Ray): Vector3 | null {
  const localRay = ray.clone().applyMatrix4(cloud.matrixWorld.clone().invert());
  const point = pickSurfacePoint(getCloudPositions(cloud), {
    origin: localRay.origin.toArray(),
    direction: localRay.direction.toArray(),
  });
  return point && cloud.localToWorld(new Vector3(...point));
}

/** The nearest surface point along `ray`, in world space. */
export function pickModelPoint(model: Model, ray: Ray): Vector | null {
  const meshes = model.root.getObjectsByProperty('isMesh', true);
  const meshHits = new Raycaster(ray.origin, ray.direction).intersectObjects(meshes, false);
  const [nearestPoint] = [
    ...meshHits.map((hit) => hit.point),
    ...model.clouds.flatMap((cloud) => pickCloudPoint(cloud, ray) ?? []),
  ].sort((left, right) => left.distanceTo(ray.origin) - right.distanceTo(ray.origin));
  return nearestPoint?.toArray() ?? null;
}
