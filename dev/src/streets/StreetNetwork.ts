import { getDistanceM, type Coordinates } from "@hereabouts/contract";
import createGraph, { type Graph, type Node } from "ngraph.graph";
import { nba, type PathFinder } from "ngraph.path";
import { Route } from "./Route";
import { readStreetLines } from "./streetLines";

type StreetNode = Node<Coordinates>;

const SAMPLE_SPACING_M = 4;
/** About 17 m north to south and 13 m east to west. */
const CELL_SIZE_DEG = 0.00015;

/** Tiles omit the vertices of junctions on a straight street, so lines are joined where they share a grid cell. */
function createStreetGraph(lines: Coordinates[][]): Graph<Coordinates> {
  const graph = createGraph<Coordinates>();
  for (const line of lines) {
    const route = new Route(line);
    let previousCellId: string | undefined;
    for (let distanceM = 0; distanceM < route.lengthM + SAMPLE_SPACING_M; distanceM += SAMPLE_SPACING_M) {
      const position = route.getPositionAt(distanceM);
      const cellId = `${Math.round(position.lat / CELL_SIZE_DEG)},${Math.round(position.lng / CELL_SIZE_DEG)}`;
      if (!graph.hasNode(cellId)) graph.addNode(cellId, position);
      if (previousCellId && previousCellId !== cellId) graph.addLink(previousCellId, cellId);
      previousCellId = cellId;
    }
  }
  return graph;
}

function findLargestComponent(graph: Graph<Coordinates>): StreetNode[] {
  let largestComponent = new Set<StreetNode>();
  graph.forEachNode((startNode) => {
    if (largestComponent.has(startNode)) return;
    const component = new Set([startNode]);
    for (const node of component) graph.forEachLinkedNode(node.id, (neighbour) => void component.add(neighbour));
    if (component.size > largestComponent.size) largestComponent = component;
  });
  return [...largestComponent];
}

function getNodeDistanceM(start: StreetNode, end: StreetNode): number {
  return getDistanceM(start.data, end.data);
}

export class StreetNetwork {
  private readonly nodes: StreetNode[];
  private readonly pathFinder: PathFinder<Coordinates>;

  constructor(lines: Coordinates[][]) {
    const graph = createStreetGraph(lines);
    this.nodes = findLargestComponent(graph);
    this.pathFinder = nba(graph, { distance: getNodeDistanceM, heuristic: getNodeDistanceM });
  }

  /** Returns the shortest walk from `start` to the street position nearest to `destination`. */
  findRoute(start: Coordinates, destination: Coordinates): Route {
    // ngraph.path lists the nodes from its second argument to its first.
    const nodes = this.pathFinder.find(this.findNearestNode(destination).id, this.findNearestNode(start).id);
    return new Route([start, ...nodes.map((node) => node.data)]);
  }

  private findNearestNode(position: Coordinates): StreetNode {
    return this.nodes
      .map((node) => ({ node, distanceM: getDistanceM(node.data, position) }))
      .reduce((nearest, candidate) => (candidate.distanceM < nearest.distanceM ? candidate : nearest)).node;
  }
}

export async function loadStreetNetwork(): Promise<StreetNetwork> {
  return new StreetNetwork(await readStreetLines());
}
