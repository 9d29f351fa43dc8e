import { getDistance, getDotProduct, type Vector } from './vector';

/**
 * A column-major 4 x 4 camera-to-world matrix. The camera's axes follow the landscape sensor:
 * +X right, +Y up and -Z forward. On a phone held upright, -X points to the top of the screen.
 */
export type Pose = readonly number[];

export interface Motion {
  translationM: number;
  rotationRad: number;
}

export function getPoseColumn(pose: Pose, columnIndex: 0 | 1 | 2 | 3): Vector {
  const offset = columnIndex * 4;
  return [pose[offset]!, pose[offset + 1]!, pose[offset + 2]!];
}

export function getCameraPosition(pose: Pose): Vector {
  return getPoseColumn(pose, 3);
}

/** The horizontal unit vector that the user faces. It stays defined when the camera points down. */
export function getHeading(pose: Pose): Vector {
  const screenDown = getPoseColumn(pose, 0);
  const backward = getPoseColumn(pose, 2);
  const angle = Math.atan2(-screenDown[2] - backward[2], -screenDown[0] - backward[0]);
  return [Math.cos(angle), 0, Math.sin(angle)];
}

/** The displacement of the camera and the angle between its two viewing directions. */
export function getMotion(from: Pose, to: Pose): Motion {
  const cosine = getDotProduct(getPoseColumn(from, 2), getPoseColumn(to, 2));
  return {
    translationM: getDistance(getCameraPosition(from), getCameraPosition(to)),
    rotationRad: Math.acos(Math.max(-1, Math.min(1, cosine))),
  };
}
