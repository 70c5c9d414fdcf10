import { memoiseByReference } from '../../memoiseByReference';
import { REFERENCE_VERTICES } from '../../mesh/referenceFace';
import { NEIGHBOUR_VERTEX_IDS } from '../../mesh/topology';
import { measureSpread } from './pointSpread';

/** Limits the SVG nodes of one item, however scattered its vertices are. */
export const MAX_CLUSTER_COUNT = 16;

/** The largest standard deviations, in metres, that one ellipse represents faithfully. */
const MAX_MAJOR_DEVIATION = 0.019;
const MAX_MINOR_DEVIATION = 0.0105;

interface Cluster {
  vertexIds: number[];
  /** Above 1, the cluster is too large or too bent for one ellipse. */
  sizeRatio: number;
}

function findConnectedComponents(vertexIds: readonly number[]): number[][] {
  const unvisitedIds = new Set(vertexIds);
  const components: number[][] = [];
  for (const seedId of vertexIds) {
    if (unvisitedIds.delete(seedId)) {
      const component = [seedId];
      for (let index = 0; index < component.length; index++) {
        component.push(
          ...NEIGHBOUR_VERTEX_IDS[component[index]].filter(id => unvisitedIds.delete(id)),
        );
      }
      components.push(component);
    }
  }
  return components;
}

function createCluster(vertexIds: number[]): Cluster {
  const { majorVariance, minorVariance } = measureSpread(REFERENCE_VERTICES, 3, vertexIds);
  return {
    vertexIds,
    sizeRatio: Math.max(
      majorVariance / MAX_MAJOR_DEVIATION ** 2,
      minorVariance / MAX_MINOR_DEVIATION ** 2,
    ),
  };
}

/** Halves `vertexIds` across their major axis. */
function splitCluster({ vertexIds }: Cluster): Cluster[] {
  const { x, y, angle } = measureSpread(REFERENCE_VERTICES, 3, vertexIds);
  const halves: number[][] = [[], []];
  for (const vertexId of vertexIds) {
    const distance =
      (REFERENCE_VERTICES[vertexId * 3] - x) * Math.cos(angle) +
      (REFERENCE_VERTICES[vertexId * 3 + 1] - y) * Math.sin(angle);
    halves[distance > 0 ? 1 : 0].push(vertexId);
  }
  return halves.map(createCluster);
}

/** Partitions an item's `vertexIds`, once, into groups that are each drawn as one ellipse. */
export const getVertexClusters = memoiseByReference((vertexIds: number[]): number[][] => {
  const components = findConnectedComponents(vertexIds);
  const clusters = (components.length > MAX_CLUSTER_COUNT ? [vertexIds] : components).map(
    createCluster,
  );
  while (clusters.length < MAX_CLUSTER_COUNT && clusters.some(({ sizeRatio }) => sizeRatio > 1)) {
    clusters.sort((first, second) => first.sizeRatio - second.sizeRatio);
    clusters.push(...splitCluster(clusters.pop()!));
  }
  return clusters.map(cluster => cluster.vertexIds);
});
