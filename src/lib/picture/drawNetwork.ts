import { MAX_LABEL_VIEW_COUNT, MAX_NODE_VIEW_COUNT } from "@/lib/graph/detailLevel";
import { computeDrawing, type Drawing } from "@/lib/graph/drawing";
import { computeBounds, getBoundsCenter, inflateBounds } from "@/lib/graph/geometry";
import { NAME_METRICS, REGION_PADDING } from "@/lib/graph/metrics";
import { createScene, type Scene, type SceneInput } from "@/lib/graph/scene";
import { layOutText } from "@/lib/graph/textLayout";
import { getWorldBounds } from "@/lib/graph/viewport";
import type { TaskGenerator } from "@/types/task";

import { computeContraction, spreadPeople } from "./spreadPeople";
import type { Figure } from "./types";

/** At the last of these factors, the longest name fits below every avatar. */
const SPREADS = [1, 1.2, 1.4, 1.6, 1.8];
/** In picture points. At three pixels a point, an overview nearly fills the largest picture. */
const OVERVIEW_SIDE = 1200;
/** The canvas draws a large network as dots with named markers at this zoom. */
const MAX_OVERVIEW_ZOOM = 0.3;
/** In picture points, for the markers on the border of an overview. */
const SURFACE_MARGIN = 16;

export interface DrawnScene {
  scene: Scene;
  drawing: Drawing;
}

function drawWholeScene(input: SceneInput, zoom: number, showLabels: boolean): DrawnScene {
  const scene = createScene(input);
  const bounds = inflateBounds(computeBounds(scene.nodes), REGION_PADDING + SURFACE_MARGIN / zoom);
  const size = { width: Math.ceil(bounds.width * zoom), height: Math.ceil(bounds.height * zoom) };
  const viewport = { ...getBoundsCenter(bounds), zoom };
  const drawing = computeDrawing(scene, {
    viewport,
    canvasSize: size,
    surfaceSize: size,
    showLabels,
  });
  return { scene, drawing };
}

function hasEveryFullName({ nodeViews }: Drawing): boolean {
  const removeSpaces = (text: string) => text.replace(/\s/g, "");
  return nodeViews.every(
    ({ node, name }) =>
      name !== undefined &&
      // A name beyond the canvas's line count is complete once it has as many characters as fit.
      (name.text === layOutText(node.person.name, NAME_METRICS).text ||
        removeSpaces(name.text) === removeSpaces(node.person.name)),
  );
}

/** Spreads the arrangement until everyone has their full name, and every group and label is shown. */
function* drawEveryName(input: SceneInput, showLabels: boolean): TaskGenerator<DrawnScene> {
  const contraction = computeContraction(input.people);
  const labelCount = showLabels ? input.connections.filter(({ label }) => label).length : 0;
  for (let spreadIndex = 0; ; spreadIndex++) {
    const people = yield* spreadPeople(input.people, contraction, SPREADS[spreadIndex]);
    const { scene, drawing } = drawWholeScene({ ...input, people }, 1, showLabels);
    const isComplete =
      hasEveryFullName(drawing) &&
      drawing.groupNames.length === scene.regions.length &&
      drawing.edgeLabels.length >= Math.min(labelCount, MAX_LABEL_VIEW_COUNT);
    if (isComplete || spreadIndex === SPREADS.length - 1) return { scene, drawing };
  }
}

/** Names everyone, or draws the canvas's overview if there are more than MAX_NODE_VIEW_COUNT. */
export function* drawNetwork(input: SceneInput, showLabels: boolean): TaskGenerator<DrawnScene> {
  if (input.people.length <= MAX_NODE_VIEW_COUNT) return yield* drawEveryName(input, showLabels);
  const { width, height } = computeBounds(input.people);
  const zoom = Math.min(MAX_OVERVIEW_ZOOM, OVERVIEW_SIDE / Math.max(width, height));
  return drawWholeScene(input, zoom, showLabels);
}

/** Frames `drawing` with the text that overflows its surface. */
export function createNetworkFigure(drawing: Drawing): Figure {
  const { surface, nodeViews, groupNames, edgeLabels } = drawing;
  const { zoom } = surface.viewport;
  const texts = [...nodeViews.flatMap(({ name }) => name ?? []), ...groupNames, ...edgeLabels];
  const corners = [
    getWorldBounds(surface.viewport, surface.size),
    ...texts.map(({ bounds }) => bounds),
  ].flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  const bounds = computeBounds(corners);
  return {
    kind: "network",
    size: { width: bounds.width * zoom, height: bounds.height * zoom },
    drawing,
    viewport: { ...getBoundsCenter(bounds), zoom },
  };
}
