import type { FeatureStatus } from './entities';
import type { MeasuredLine } from './geometry/measuredLine';
import { isLowAccuracy, ON_SITE_DISTANCE_M, type RecordedPosition } from './position';

/** A shorter gap is below the resolution of a phone's position. */
const MIN_GAP_M = 1;

/** Chainages in metres from the start of a route. */
export interface Stretch {
  startM: number;
  endM: number;
}

export interface RouteState {
  lengthM: number;
  status: FeatureStatus;
  builtLengthM: number;
}

export interface Coverage {
  covered: Stretch[];
  gaps: Stretch[];
  /** The length that needs evidence by now. */
  requiredM: number;
  /** The part of `requiredM` that has evidence. */
  documentedM: number;
}

export function isRouteBuilt(status: FeatureStatus): boolean {
  return status === 'built' || status === 'documented';
}

export function sumStretches(stretches: Stretch[]): number {
  return stretches.reduce((sum, { startM, endM }) => sum + endM - startM, 0);
}

/** Returns null if `position` is missing, inaccurate or too far from `line` to be evidence. */
export function locateEvidence(line: MeasuredLine, position: RecordedPosition): number | null {
  const { lon, lat, accuracyM } = position;
  if (lon === null || lat === null || isLowAccuracy(accuracyM)) return null;
  const { chainageM, offsetM } = line.locatePosition([lon, lat]);
  return offsetM <= ON_SITE_DISTANCE_M ? chainageM : null;
}

/** The chainages of the usable `positions`. */
export function listChainages(line: MeasuredLine, positions: RecordedPosition[]): number[] {
  return positions
    .map((position) => locateEvidence(line, position))
    .filter((chainageM) => chainageM !== null);
}

function mergeCoveredStretches(sortedChainagesM: number[], reachM: number, lengthM: number) {
  const covered: Stretch[] = [];
  for (const chainageM of sortedChainagesM) {
    const startM = chainageM - reachM < MIN_GAP_M ? 0 : chainageM - reachM;
    const endM = lengthM - (chainageM + reachM) < MIN_GAP_M ? lengthM : chainageM + reachM;
    const previous = covered.at(-1);
    if (previous && startM - previous.endM < MIN_GAP_M) previous.endM = endM;
    else covered.push({ startM, endM });
  }
  return covered;
}

function findUncoveredStretches(covered: Stretch[], range: Stretch): Stretch[] {
  const uncovered: Stretch[] = [];
  let startM = range.startM;
  for (const stretch of covered) {
    if (stretch.startM > startM) uncovered.push({ startM, endM: stretch.startM });
    startM = stretch.endM;
  }
  if (range.endM > startM) uncovered.push({ startM, endM: range.endM });
  return uncovered;
}

/**
 * Each of `chainagesM` covers half of `intervalM` to either side. On a built route every uncovered
 * stretch is a gap; before that, only those between the first and the last evidence.
 */
export function computeCoverage(
  route: RouteState,
  chainagesM: number[],
  intervalM: number,
): Coverage {
  const { lengthM, status, builtLengthM } = route;
  const sortedChainagesM = [...chainagesM].sort((first, second) => first - second);
  const covered = mergeCoveredStretches(sortedChainagesM, intervalM / 2, lengthM);
  const range = isRouteBuilt(status)
    ? { startM: 0, endM: lengthM }
    : { startM: sortedChainagesM[0] ?? 0, endM: sortedChainagesM.at(-1) ?? 0 };
  const gaps = findUncoveredStretches(covered, range);
  const requiredM = Math.max(range.endM - range.startM, Math.min(builtLengthM, lengthM));
  const documentedM = Math.min(sumStretches(covered), requiredM - sumStretches(gaps));
  return { covered, gaps, requiredM, documentedM };
}

/** From 0 to 100; null while nothing needs evidence. */
export function getDocumentedShare({
  requiredM,
  documentedM,
}: Pick<Coverage, 'requiredM' | 'documentedM'>): number | null {
  return requiredM > 0 ? (documentedM / requiredM) * 100 : null;
}

export function findNearestStretch(stretches: Stretch[], chainageM: number): Stretch | undefined {
  const getDistanceM = ({ startM, endM }: Stretch) =>
    Math.max(startM - chainageM, chainageM - endM);
  return [...stretches].sort((first, second) => getDistanceM(first) - getDistanceM(second))[0];
}
