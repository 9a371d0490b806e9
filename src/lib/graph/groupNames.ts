import type { Bounds, Point, Size } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

import type { DrawingContext } from "./drawingContext";
import {
  areBoundsIntersecting,
  getBoundsCenter,
  getCenteredBounds,
  inflateBounds,
} from "./geometry";
import type { Hull } from "./hull";
import { GROUP_NAME_METRICS } from "./metrics";
import type { SceneGroup } from "./scene";
import { layOutText, type PlacedText } from "./textLayout";

// In screen points: the free distance around a name. Many names would hide the regions under them.
const MIN_MARGIN = 2;
const MAX_MARGIN = 8;
const MARGIN_PER_REGION = 0.1;
/** The vertical offsets from the centre of a hull to try, in heights of the name. */
const CENTER_OFFSETS = [0, -0.5, 0.5, -1, 1, -1.5, 1.5, -2, 2];
/** The positions to try along each side of a hull. */
const SIDE_FRACTIONS = [0.5, 0.15, 0.85];
/** The part of the hull's padding at which a name is centred, just inside the border. */
const BORDER_FRACTION = 0.85;
// In world units. The inner gap clears a member's avatar, and the outer gap the name below it too.
const INNER_VERTEX_GAP = 42;
const OUTER_VERTEX_GAP = 76;

/** The name of a group keeps its size on screen. */
export interface GroupName extends PlacedText {
  group: SceneGroup;
}

/** Returns points at and near the centre of `hull`, spaced for a name of `size`. */
function listCentralPoints({ bounds }: Hull, size: Size): Point[] {
  const { x, y } = getBoundsCenter(bounds);
  return CENTER_OFFSETS.map((offset) => offset * size.height)
    .filter((offset) => Math.abs(offset) < bounds.height / 2)
    .map((offset) => ({ x, y: y + offset }));
}

/** Returns points just inside the sides of `hull`. */
function listSidePoints({ sides }: Hull): Point[] {
  return sides.flatMap(({ from, to, offset }) =>
    SIDE_FRACTIONS.map((fraction) => ({
      x: from.x + (to.x - from.x) * fraction + offset.x * BORDER_FRACTION,
      y: from.y + (to.y - from.y) * fraction + offset.y * BORDER_FRACTION,
    })),
  );
}

/** Returns the centres at which a name of `size` is `gap` from a vertex of `hull`. */
function listVertexPoints({ vertices }: Hull, { width, height }: Size, gap: number): Point[] {
  return vertices.flatMap(({ x, y }) => [
    { x, y: y - gap - height / 2 },
    { x: x - gap - width / 2, y },
    { x: x + gap + width / 2, y },
    { x, y: y + gap + height / 2 },
  ]);
}

/** Returns points along the border of `hull`, from the middle of its top, then points outside it. */
function listBorderPoints(hull: Hull, size: Size): Point[] {
  const centerX = getBoundsCenter(hull.bounds).x;
  const getCost = ({ x, y }: Point) => y + Math.abs(x - centerX) / 4;
  const sortPoints = (points: Point[]) =>
    points.sort((first, second) => getCost(first) - getCost(second));
  return [
    ...sortPoints([...listSidePoints(hull), ...listVertexPoints(hull, size, INNER_VERTEX_GAP)]),
    ...sortPoints(listVertexPoints(hull, size, OUTER_VERTEX_GAP)),
  ];
}

/** Names each region, largest first: on its border among avatars, and at its centre among dots. */
export function placeGroupNames(context: DrawingContext): GroupName[] {
  const { scene, zoom, hasAvatars, canvasBounds, clipBounds, obstacles } = context;
  const margin = hasAvatars
    ? MIN_MARGIN
    : clampNumber(MARGIN_PER_REGION * scene.regions.length, MIN_MARGIN, MAX_MARGIN);
  const isFree = (bounds: Bounds) => obstacles.isFree(inflateBounds(bounds, margin / zoom));
  const isWithinCanvasWidth = ({ x, width }: Bounds) =>
    x >= canvasBounds.x && x + width <= canvasBounds.x + canvasBounds.width;

  return scene.regions.flatMap(({ group, hulls: [hull] }) => {
    if (group.isDimmed || !areBoundsIntersecting(hull.bounds, clipBounds)) return [];
    const block = layOutText(group.group.name, GROUP_NAME_METRICS);
    const size = { width: block.width / zoom, height: block.height / zoom };
    const points = hasAvatars ? listBorderPoints(hull, size) : listCentralPoints(hull, size);
    const candidates = points.map((point) => getCenteredBounds(point, size.width, size.height));
    const bounds = candidates.filter(isWithinCanvasWidth).find(isFree) ?? candidates.find(isFree);
    if (!bounds) return [];
    obstacles.addRectangle(bounds);
    return { group, text: block.text, bounds };
  });
}
