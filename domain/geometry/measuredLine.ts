import { Geodesic } from 'geographiclib-geodesic';

import { interpolatePoint, projectOntoPath, type PlanarPoint } from './planar';
import { unwrapLongitude, unwrapPositions, wrapLongitude } from './positions';
import type { Position } from './types';

const RADIANS_PER_DEGREE = Math.PI / 180;
const { a: EQUATORIAL_RADIUS_M, f: FLATTENING } = Geodesic.WGS84;
const SQUARED_ECCENTRICITY = FLATTENING * (2 - FLATTENING);

/** From the ellipsoid's two radii of curvature at `latitude`. */
function getMetersPerDegree(latitude: number): PlanarPoint {
  const cosine = Math.cos(latitude * RADIANS_PER_DEGREE);
  const curvature = 1 / (1 - SQUARED_ECCENTRICITY * (1 - cosine * cosine));
  const normalM = EQUATORIAL_RADIUS_M * RADIANS_PER_DEGREE * Math.sqrt(curvature);
  return [normalM * cosine, normalM * curvature * (1 - SQUARED_ECCENTRICITY)];
}

/**
 * A line prepared for many conversions between positions and chainages. Each segment is measured
 * in its own tangent plane, which is much cheaper than a geodesic and differs from it by
 * millimetres over a segment of 10 km.
 */
export class MeasuredLine {
  readonly lengthM: number;
  private readonly vertices: Position[];
  private readonly vertexChainagesM = [0];
  private readonly metersPerDegree: PlanarPoint;
  private readonly path: PlanarPoint[];

  constructor(line: Position[]) {
    this.vertices = unwrapPositions(line, line[0]![0]);
    this.metersPerDegree = getMetersPerDegree(line[line.length >> 1]![1]);
    this.path = this.vertices.map((vertex) => this.projectPosition(vertex));
    let lengthM = 0;
    for (let index = 1; index < this.vertices.length; index++) {
      const start = this.vertices[index - 1]!;
      const end = this.vertices[index]!;
      const scale = getMetersPerDegree((start[1] + end[1]) / 2);
      lengthM += Math.hypot((end[0] - start[0]) * scale[0], (end[1] - start[1]) * scale[1]);
      this.vertexChainagesM.push(lengthM);
    }
    this.lengthM = lengthM;
  }

  /** `chainageM` runs from the start to the nearest location; `offsetM` from there to `position`. */
  locatePosition(position: Position): { chainageM: number; offsetM: number } {
    const nearest = projectOntoPath(this.projectPosition(position), this.path);
    const startM = this.vertexChainagesM[nearest.segmentIndex]!;
    const endM = this.vertexChainagesM[nearest.segmentIndex + 1] ?? startM;
    return { chainageM: startM + (endM - startM) * nearest.fraction, offsetM: nearest.distance };
  }

  /** The part of the line between two chainages. */
  sliceLine(startM: number, endM: number): Position[] {
    const startIndex = this.findSegmentIndex(startM);
    const endIndex = this.findSegmentIndex(endM);
    return [
      this.interpolatePosition(startIndex, startM),
      ...this.vertices.slice(startIndex + 1, endIndex + 1),
      this.interpolatePosition(endIndex, endM),
    ].map((position) => [wrapLongitude(position[0]), position[1]]);
  }

  private projectPosition(position: Position): PlanarPoint {
    const longitude = unwrapLongitude(position[0], this.vertices[0]![0]);
    return [longitude * this.metersPerDegree[0], position[1] * this.metersPerDegree[1]];
  }

  private findSegmentIndex(chainageM: number): number {
    const endIndex = this.vertexChainagesM.findIndex((vertexM) => vertexM > chainageM);
    return endIndex === -1 ? this.vertices.length - 2 : endIndex - 1;
  }

  private interpolatePosition(segmentIndex: number, chainageM: number): Position {
    const startM = this.vertexChainagesM[segmentIndex]!;
    const segmentLengthM = this.vertexChainagesM[segmentIndex + 1]! - startM;
    const fraction = segmentLengthM > 0 ? (chainageM - startM) / segmentLengthM : 0;
    return interpolatePoint(
      this.vertices[segmentIndex]!,
      this.vertices[segmentIndex + 1]!,
      fraction,
    );
  }
}
