import { getWorldSize } from '../geometry/mercator';
import type { PlanarPoint } from '../geometry/planar';
import type { Position } from '../geometry/types';
import type { TimeSlicer } from '../timeSlicer';
import type { IndexedFeature } from './featureIndex';
import { getCellKey } from './screenGrid';

/** Connected routes, drawn as one polyline. */
export interface MergedLine {
  positions: Position[];
  routes: IndexedFeature[];
}

interface GraphNode {
  point: PlanarPoint;
  position: Position;
  /** Edges that the traversal has not drawn yet. */
  neighbors: GraphNode[];
  startingRoutes: IndexedFeature[];
  /** Union-find link; null on the representative of a connected component. */
  parent: GraphNode | null;
}

/** Vertices in one cell of this size, in screen points, become one node. */
const NODE_CELL_SIZE = 3;
/** Gaps up to about these sizes are closed, in turn, while there are too many components. */
const GAP_CELL_SIZES = [6, 12];
/** Vertices or edges that are processed between two chances to yield. */
const STEP_SIZE = 2000;

function findRoot(node: GraphNode): GraphNode {
  let current = node;
  while (current.parent) {
    current.parent = current.parent.parent ?? current.parent;
    current = current.parent;
  }
  return current;
}

function connectNodes(first: GraphNode, second: GraphNode): void {
  if (first === second || first.neighbors.includes(second)) {
    return;
  }
  first.neighbors.push(second);
  second.neighbors.push(first);
  const firstRoot = findRoot(first);
  const secondRoot = findRoot(second);
  if (firstRoot !== secondRoot) {
    secondRoot.parent = firstRoot;
  }
}

function addRoute(
  nodesByCell: Map<number, GraphNode>,
  route: IndexedFeature,
  cellsPerWorld: number,
): void {
  const { path } = route;
  let previous: GraphNode | null = null;
  let previousKey = -1;
  for (let index = 0; index < path.length; index++) {
    const point = path[index]!;
    const cellKey = getCellKey(point, cellsPerWorld);
    if (cellKey === previousKey) continue;
    let node = nodesByCell.get(cellKey);
    if (!node) {
      const position = route.outline[index]!;
      node = { point, position, neighbors: [], startingRoutes: [], parent: null };
      nodesByCell.set(cellKey, node);
    }
    if (previous) {
      connectNodes(previous, node);
    } else {
      node.startingRoutes.push(route);
    }
    previous = node;
    previousKey = cellKey;
  }
}

async function buildGraph(
  routes: IndexedFeature[],
  cellsPerWorld: number,
  slicer: TimeSlicer,
): Promise<GraphNode[]> {
  const nodesByCell = new Map<number, GraphNode>();
  let vertexCount = 0;
  for (const route of routes) {
    addRoute(nodesByCell, route, cellsPerWorld);
    vertexCount += route.path.length;
    if (vertexCount > STEP_SIZE) {
      vertexCount = 0;
      await slicer.yieldIfDue();
    }
  }
  return [...nodesByCell.values()];
}

function closeGaps(nodes: GraphNode[], cellsPerWorld: number): void {
  const nodesByCell = new Map<number, GraphNode>();
  for (const node of nodes) {
    const cellKey = getCellKey(node.point, cellsPerWorld);
    const cellNode = nodesByCell.get(cellKey);
    if (cellNode && findRoot(cellNode) !== findRoot(node)) {
      connectNodes(cellNode, node);
    }
    nodesByCell.set(cellKey, node);
  }
}

function getRoots(nodes: GraphNode[]): GraphNode[] {
  return nodes.filter((node) => !node.parent);
}

/** Depth-first traversals that retrace their edges, so one polyline covers a branched component. */
async function traceComponents(roots: GraphNode[], slicer: TimeSlicer): Promise<MergedLine[]> {
  const lines: MergedLine[] = [];
  let stepCount = 0;
  for (const root of roots) {
    const positions = [root.position];
    const routes = root.startingRoutes.splice(0);
    const stack = [root];
    let coveringLength = 1;
    while (stack.length > 0) {
      if (++stepCount % STEP_SIZE === 0) await slicer.yieldIfDue();
      const node = stack[stack.length - 1]!;
      const next = node.neighbors.pop();
      if (next) {
        next.neighbors.splice(next.neighbors.indexOf(node), 1);
        while (next.startingRoutes.length > 0) routes.push(next.startingRoutes.pop()!);
        stack.push(next);
        coveringLength = positions.push(next.position);
      } else {
        stack.pop();
        if (stack.length > 0) {
          positions.push(stack[stack.length - 1]!.position);
        }
      }
    }
    positions.length = coveringLength;
    lines.push({ positions, routes });
  }
  return lines;
}

/**
 * Merges `routes` into as few polylines as their connections allow, the largest first. A line with
 * a single position stands for routes smaller than a node. Gaps are closed only while there are
 * more than `targetLineCount` lines.
 */
export async function mergeRoutes(
  routes: IndexedFeature[],
  zoom: number,
  slicer: TimeSlicer,
  targetLineCount = Infinity,
): Promise<MergedLine[]> {
  const worldSize = getWorldSize(zoom);
  const nodes = await buildGraph(routes, worldSize / NODE_CELL_SIZE, slicer);
  let roots = getRoots(nodes);
  for (const cellSize of GAP_CELL_SIZES) {
    if (roots.length > targetLineCount) {
      await slicer.yieldIfDue();
      closeGaps(nodes, worldSize / cellSize);
      roots = getRoots(roots);
    }
  }
  const lines = await traceComponents(roots, slicer);
  return lines.sort((first, second) => second.positions.length - first.positions.length);
}
