import { Vector3 } from 'three';

import {
  createCamera,
  createRay,
  panOrbit,
  projectPoint,
  rotateOrbit,
  zoomOrbit,
  type Orbit,
} from './orbit';

const VIEWPORT = { width: 400, height: 600 };
const ORBIT: Orbit = {
  target: [1, 2, 3],
  distance: 5,
  azimuthRad: 0.4,
  elevationRad: 0.5,
  modelRadius: 2,
};

describe('orbit', () => {
  it('pans so that the target follows the drag', () => {
    const camera = createCamera(panOrbit(ORBIT, { x: 30, y: -50 }, VIEWPORT), VIEWPORT);

    expect(projectPoint(camera, VIEWPORT, ORBIT.target)).toEqual({
      x: expect.closeTo(230),
      y: expect.closeTo(250),
    });
  });

  it('casts a ray through the point that is drawn at a screen position', () => {
    const camera = createCamera(ORBIT, VIEWPORT);

    const ray = createRay(camera, VIEWPORT, projectPoint(camera, VIEWPORT, [2, 1, 2])!);

    expect(ray.distanceToPoint(new Vector3(2, 1, 2))).toBeCloseTo(0);
  });

  it('does not project a point behind the camera', () => {
    expect(projectPoint(createCamera(ORBIT, VIEWPORT), VIEWPORT, [10, 20, 30])).toBeNull();
  });

  it('stops rotating before the camera turns upside down', () => {
    expect(rotateOrbit(ORBIT, { x: 0, y: 5000 }).elevationRad).toBeLessThan(Math.PI / 2);
  });

  it('stops zooming before the camera reaches the target', () => {
    expect(zoomOrbit(ORBIT, 1e9).distance).toBeCloseTo(0.1);
  });
});
