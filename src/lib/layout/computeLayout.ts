// PLACEHOLDER
import type { Point } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";

export type Edge = readonly [number, number];

export interface LayoutOptions extends TaskOptions {
  /** The text below each node, by node index. */
  names?: string[];
  /** The text on each edge, by edge index. */
  labels?: (string | undefined)[];
}

export async function computeLayout(
  positions: readonly Point[],
  _edges: readonly Edge[],
  _options: LayoutOptions = {},
): Promise<Point[]> {
  return positions.map(({ x, y }) => ({ x, y }));
}
