import { addRandomOffset, computeBounds, getDistance } from "@/lib/graph/geometry";
import { createLayoutGraph } from "@/lib/layout/createLayoutGraph";
import { removeOverlaps } from "@/lib/layout/removeOverlaps";
import type { Person } from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";
import { getMedian } from "@/utils/median";
import { createSeededRandom } from "@/utils/random";

// In world units.
/** A sparser arrangement, such as a path across a large network, is contracted to this distance. */
const MAX_NEIGHBOR_DISTANCE = 150;
/** At this extent, a name is still about 14 pixels high. */
const MAX_EXTENT = 3400;
/** Without it, people at one position would separate into a single row. */
const MAX_JITTER = 0.01;

function getMedianNeighborDistance(points: Point[]): number {
  return getMedian(
    points.map((point) =>
      Math.min(...points.map((other) => (other === point ? Infinity : getDistance(point, other)))),
    ),
  );
}

/** Returns the factor, at most 1, that removes the excess distance between `points`. */
export function computeContraction(points: Point[]): number {
  return points.length < 2
    ? 1
    : Math.min(1, MAX_NEIGHBOR_DISTANCE / getMedianNeighborDistance(points));
}

/** Contracts the arrangement, separates the people who then overlap, and enlarges it by `spread`. */
export function* spreadPeople(
  people: Person[],
  contraction: number,
  spread: number,
): TaskGenerator<Person[]> {
  const { width, height } = computeBounds(people);
  const scale = Math.min(contraction, MAX_EXTENT / (spread * Math.max(width, height)));
  const getRandom = createSeededRandom(1);
  const positions = people.map(({ x, y }) =>
    addRandomOffset({ x: x * scale, y: y * scale }, MAX_JITTER, getRandom),
  );
  const graph = yield* createLayoutGraph(positions, []);
  yield* removeOverlaps(graph);
  return people.map((person, index) => {
    const { x, y } = graph.nodes[index];
    return { ...person, x: x * spread, y: y * spread };
  });
}
