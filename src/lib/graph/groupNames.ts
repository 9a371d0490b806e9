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

/** Returns points on the border of `hull`, from the nearest to the middle of its top. */
function listBorderPoints({ sides, bounds }: Hull): Point[] {
  const top = { x: bounds.x + bounds.width / 2, y: bounds.y };
  if (sides.length === 0) return [top];
  const getCost = ({ x, y }: Point) => y - top.y + Math.abs(x - top.x) / 4;
  return sides
    .flatMap(({ from, to, offset }) =>
      SIDE_FRACTIONS.map((fraction) => ({
        x: from.x + (to.x - from.x) * fraction + offset.x * BORDER_FRACTION,
        y: from.y + (to.y - from.y) * fraction + offset.y * BORDER_FRACTION,
      })),
    )
    .sort((first, second) => getCost(first) - getCost(second));
}

/** Names each region, largest first: on its border among avatars, and at its centre among dots. */
export function placeGroupNames(context: DrawingContext): GroupName[] {
  const { scene, zoom, hasAvatars, clipBounds, obstacles } = context;
  const margin = hasAvatars
    ? MIN_MARGIN
    : clampNumber(MARGIN_PER_REGION * scene.regions.length, MIN_MARGIN, MAX_MARGIN);
  const isFree = (bounds: Bounds) => obstacles.isFree(inflateBounds(bounds, margin / zoom));

  return scene.regions.flatMap(({ group, hulls: [hull] }) => {
    if (group.isDimmed || !areBoundsIntersecting(hull.bounds, clipBounds)) return [];
    const block = layOutText(group.group.name, GROUP_NAME_METRICS);
    const size = { width: block.width / zoom, height: block.height / zoom };
    const getBounds = (center: Point) => getCenteredBounds(center, size.width, size.height);
    const points = hasAvatars ? listBorderPoints(hull) : listCentralPoints(hull, size);
    const center = points.find((point) => isFree(getBounds(point)));
    if (!center) return [];
    const bounds = getBounds(center);
    obstacles.addRectangle(bounds);
    return { group, text: block.text, bounds };
  });
}
