import { validateBytes } from 'gltf-validator';

import { renderTrenchWalk } from '@/dev/fakes/depth/syntheticTrench';
import { fuseFrames } from '@/dev/testing/scanFixtures';

import { encodeGlb } from './glb';

describe('encodeGlb', () => {
  const cloud = fuseFrames(renderTrenchWalk(1));

  it('passes the Khronos validator without any message', async () => {
    const report = await validateBytes(encodeGlb(cloud));

    expect(report.issues.messages).toEqual([]);
  });

  it('contains every point', async () => {
    const report = await validateBytes(encodeGlb(cloud));

    expect(report.info.totalVertexCount).toBe(cloud.pointCount);
  });

  it('rejects an empty cloud', () => {
    expect(() => encodeGlb(fuseFrames([]))).toThrow('pointCount');
  });
});
