import type { Connection, Person } from "@/types/entities";
import type { Point, Size } from "@/types/geometry";
import { addToGroup } from "@/utils/collections";

const MAX_DOT_COUNT = 90;
const MAX_LINE_COUNT = 140;
const PADDING = 3;
/** Keeps a network of two or three people from stretching to the edges. */
const MAX_SCALE = 0.18;

export interface Thumbnail {
  /** Zero-length segments, which a round line cap draws as dots. */
  dotPath: string;
  dotDiameter: number;
  linePaths: { typeId: string; path: string }[];
}

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % stride === 0);
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** Returns SVG paths that sketch a sample of a network inside `size`. */
export function createThumbnail(
  people: Person[],
  connections: Connection[],
  peopleById: Record<string, Person>,
  size: Size,
): Thumbnail {
  const dots = sampleEvenly(people, MAX_DOT_COUNT);
  const lines = sampleEvenly(connections, MAX_LINE_COUNT);
  const points = [...dots, ...lines.flatMap(({ aId, bId }) => [peopleById[aId], peopleById[bId]])];
  const xRange = getRange(points.map((point) => point.x));
  const yRange = getRange(points.map((point) => point.y));
  const xScale = Math.min((size.width - 2 * PADDING) / xRange.length, MAX_SCALE);
  const yScale = Math.min((size.height - 2 * PADDING) / yRange.length, MAX_SCALE);

  function formatPoint(point: Point): string {
    const x = size.width / 2 + (point.x - xRange.center) * xScale;
    const y = size.height / 2 + (point.y - yRange.center) * yScale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  const segmentsByTypeId = new Map<string, string[]>();
  for (const { aId, bId, typeId } of lines) {
    const segment = `M${formatPoint(peopleById[aId])}L${formatPoint(peopleById[bId])}`;
    addToGroup(segmentsByTypeId, typeId, segment);
  }
  return {
    dotPath: dots.map((dot) => `M${formatPoint(dot)}h0.01`).join(""),
    dotDiameter: Math.min(5, 16 / Math.sqrt(dots.length)),
    linePaths: [...segmentsByTypeId].map(([typeId, segments]) => ({
      typeId,
      path: segments.join(""),
    })),
  };
}
