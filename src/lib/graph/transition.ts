import type { Point, Size, Viewport } from "@/types/geometry";

import { batchDots, DOT_SEGMENT } from "./dotPaths";
import { getEdgeStyle } from "./edgeStyle";
import { interpolatePoint, type Segment } from "./geometry";
import type { Scene, SceneNode } from "./scene";
import { formatPoint, type PathStyle } from "./surface";
import { convertWorldToScreen } from "./viewport";

// Every frame updates each view and rasterises each line and dot, which bounds their numbers.
const MAX_ANIMATED_NODE_COUNT = 100;
const MAX_ANIMATED_EDGE_COUNT = 400;
const MAX_ANIMATED_DOT_COUNT = 1000;

/** A change of all positions and of the viewport. The scene holds the new positions. */
export interface LayoutTransition {
  previousPositionsById: Partial<Record<string, Point>>;
  previousViewport: Viewport;
  viewport: Viewport;
}

/** The straight route of a node during a transition, in screen space. */
export type Trajectory = Segment;

interface TransitionPlan {
  nodes: { node: SceneNode; trajectory: Trajectory }[];
  edgeBatches: { key: string; style: PathStyle; trajectoryPairs: Trajectory[][] }[];
  dotBatches: { key: string; style: PathStyle; trajectories: Trajectory[] }[];
}

/** Decides what moves: nodes with their edges, or in a large network dots alone. */
export function planTransition(
  scene: Scene,
  { previousPositionsById, previousViewport, viewport }: LayoutTransition,
  canvasSize: Size,
): TransitionPlan {
  function getTrajectory(node: SceneNode): Trajectory {
    const previousPosition = previousPositionsById[node.person.id] ?? node;
    return {
      from: convertWorldToScreen(previousPosition, previousViewport, canvasSize),
      to: convertWorldToScreen(node, viewport, canvasSize),
    };
  }

  if (scene.nodes.length > MAX_ANIMATED_NODE_COUNT) {
    const dotNodes = scene.rankedNodes.slice(0, MAX_ANIMATED_DOT_COUNT);
    const batches = batchDots(dotNodes, scene.nodes.length, viewport.zoom);
    const dotBatches = batches.map(({ key, style, nodes }) => ({
      key,
      style,
      trajectories: nodes.map(getTrajectory),
    }));
    return { nodes: [], edgeBatches: [], dotBatches };
  }

  const edgeBatches = scene.edges.length > MAX_ANIMATED_EDGE_COUNT ? [] : scene.edgeBatches;
  return {
    nodes: scene.nodes.map((node) => ({ node, trajectory: getTrajectory(node) })),
    edgeBatches: edgeBatches.map((batch) => ({
      key: batch.key,
      style: getEdgeStyle(batch, viewport.zoom),
      trajectoryPairs: batch.edges.map(({ from, to }) => [getTrajectory(from), getTrajectory(to)]),
    })),
    dotBatches: [],
  };
}

function formatPosition({ from, to }: Trajectory, progress: number): string {
  "worklet";
  return formatPoint(interpolatePoint(from, to, progress));
}

export function formatMovingEdges(trajectoryPairs: Trajectory[][], progress: number): string {
  "worklet";
  return trajectoryPairs
    .map((pair) => `M${formatPosition(pair[0], progress)}L${formatPosition(pair[1], progress)}`)
    .join("");
}

export function formatMovingDots(trajectories: Trajectory[], progress: number): string {
  "worklet";
  return trajectories
    .map((trajectory) => `M${formatPosition(trajectory, progress)}${DOT_SEGMENT}`)
    .join("");
}
