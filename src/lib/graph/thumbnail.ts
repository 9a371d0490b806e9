import type { Connection, Person } from "@/types/entities";
import type { Bounds, Point, Size } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import { computeBounds, getBoundsCenter } from "./geometry";
import { DOT_SEGMENT, formatPoint } from "./svgPath";

export const THUMBNAIL_SIZE: Size = { width: 56, height: 44 };

const MAX_DOT_COUNT = 90;
const MAX_LINE_COUNT = 140;
const PADDING = 3;
/** Keeps a network of two or three people from filling the whole thumbnail. */
const MAX_SCALE = 0.18;
const MAX_DOT_DIAMETER = 5;
/** The dots together cover at most the area of one circle of this diameter. */
const COMBINED_DOT_DIAMETER = 16;

interface Thumbnail {
  dotPath: string;
  dotDiameter: number;
  linePaths: { typeId: string; path: string }[];
}

function sampleItems<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % stride === 0);
}

/** Returns a function that maps a point in `worldBounds` to the thumbnail, and formats it. */
function createPointFormatter(worldBounds: Bounds): (point: Point) => string {
  const { width, height } = THUMBNAIL_SIZE;
  const center = getBoundsCenter(worldBounds);
  const scaleX = Math.min((width - 2 * PADDING) / worldBounds.width, MAX_SCALE);
  const scaleY = Math.min((height - 2 * PADDING) / worldBounds.height, MAX_SCALE);
  return ({ x, y }) =>
    formatPoint({
      x: width / 2 + (x - center.x) * scaleX,
      y: height / 2 + (y - center.y) * scaleY,
    });
}

/** Returns the SVG path data of a sample of a network, scaled to THUMBNAIL_SIZE. */
export function createThumbnail(
  people: Person[],
  connections: Connection[],
  peopleById: Record<string, Person>,
): Thumbnail {
  const dots = sampleItems(people, MAX_DOT_COUNT);
  const lines = sampleItems(connections, MAX_LINE_COUNT).map(({ aId, bId, typeId }) => ({
    typeId,
    from: peopleById[aId],
    to: peopleById[bId],
  }));
  const endpoints = lines.flatMap(({ from, to }) => [from, to]);
  const formatPosition = createPointFormatter(computeBounds([...dots, ...endpoints]));
  const linesByTypeId = groupBy(lines, (line) => line.typeId);

  return {
    dotPath: dots.map((dot) => `M${formatPosition(dot)}${DOT_SEGMENT}`).join(""),
    dotDiameter: Math.min(COMBINED_DOT_DIAMETER / Math.sqrt(dots.length), MAX_DOT_DIAMETER),
    linePaths: Array.from(linesByTypeId, ([typeId, typeLines]) => ({
      typeId,
      path: typeLines
        .map(({ from, to }) => `M${formatPosition(from)}L${formatPosition(to)}`)
        .join(""),
    })),
  };
}
