import { PALETTES, type ColorScheme } from "@/lib/theme/palettes";
import { mixColors } from "@/lib/theme/visibleColor";
import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import type { DrawingContext } from "./drawingContext";
import { areBoundsIntersecting } from "./geometry";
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
export function createRegionPaths(context: DrawingContext): BatchedPath[] {
  const { scene, surface, clipBounds, zoom, hasAvatars } = context;
  const radius = REGION_PADDING * zoom;
  const arcCommand = `A${formatPoint({ x: radius, y: radius })} 0 0 0 `;

  function formatOffsetPoint({ x, y }: Point, offset: Point): string {
    return formatWorldPoint({ x: x + offset.x, y: y + offset.y }, surface);
  }

  /** A dot has its group's colour, so a member who is apart from the others needs no hull. */
  function isVisible({ sides, bounds }: Hull, index: number): boolean {
    const isRedundant = !hasAvatars && index > 0 && sides.length === 0;
    return !isRedundant && areBoundsIntersecting(bounds, clipBounds);
  }

  function formatHull({ vertices, sides }: Hull): string {
    if (sides.length === 0) {
      const [center] = vertices;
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
      pathData: regions.flatMap(({ hulls }) => hulls.filter(isVisible).map(formatHull)).join(""),
    };
  });
}
