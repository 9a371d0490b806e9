import { PALETTES, type ColorScheme } from "@/lib/theme/palettes";
import { mixColors } from "@/lib/theme/visibleColor";
import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import type { DrawingContext } from "./drawingContext";
import { areBoundsIntersecting, getBoundsCenter } from "./geometry";
import type { Hull } from "./hull";
import { REGION_PADDING } from "./metrics";
import type { SceneNode } from "./scene";
import { formatWorldPoint } from "./surface";
import { formatPoint, type BatchedPath } from "./svgPath";

const REGION_OPACITY = 0.18;
const DIMMED_REGION_OPACITY = 0.06;

/** Returns the colour of the canvas behind a node, with which its name hides the edges. */
export function getBackdropColor({ group }: SceneNode, colorScheme: ColorScheme): string {
  const { background } = PALETTES[colorScheme];
  if (!group) return background;
  return mixColors(
    background,
    group.color,
    group.isDimmed ? DIMMED_REGION_OPACITY : REGION_OPACITY,
  );
}

/** Returns one filled path for each colour. Overlapping hulls in one path do not blend twice. */
export function createRegionPaths({ scene, surface, clipBounds, zoom }: DrawingContext) {
  const radius = REGION_PADDING * zoom;
  const arcCommand = `A${formatPoint({ x: radius, y: radius })} 0 0 0 `;

  function formatOffsetPoint({ x, y }: Point, offset: Point): string {
    return formatWorldPoint({ x: x + offset.x, y: y + offset.y }, surface);
  }

  function formatHull({ sides, bounds }: Hull): string {
    if (!areBoundsIntersecting(bounds, clipBounds)) return "";
    if (sides.length === 0) {
      const center = getBoundsCenter(bounds);
      const left = formatOffsetPoint(center, { x: -REGION_PADDING, y: 0 });
      const right = formatOffsetPoint(center, { x: REGION_PADDING, y: 0 });
      return `M${left}${arcCommand}${right}${arcCommand}${left}Z`;
    }
    const starts = sides.map(({ from, offset }) => formatOffsetPoint(from, offset));
    const outline = sides.map(
      ({ to, offset }, index) =>
        `L${formatOffsetPoint(to, offset)}${arcCommand}${starts[(index + 1) % sides.length]}`,
    );
    return `M${starts[0]}${outline.join("")}Z`;
  }

  const regionsByKey = groupBy(
    scene.regions,
    ({ group }) => `region ${group.color} ${group.isDimmed}`,
  );
  return Array.from(regionsByKey, ([key, regions]): BatchedPath => {
    const { color, isDimmed } = regions[0].group;
    return {
      key,
      style: { fill: color, fillOpacity: isDimmed ? DIMMED_REGION_OPACITY : REGION_OPACITY },
      pathData: regions.flatMap(({ hulls }) => hulls.map(formatHull)).join(""),
    };
  });
}
