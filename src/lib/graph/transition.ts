import type { Point, Size, Viewport } from "@/types/geometry";

import { batchDots } from "./dotPaths";
import { getEdgeStyle } from "./edgeStyle";
import { interpolatePoint, type Segment } from "./geometry";
import type { Scene, SceneNode } from "./scene";
import { DOT_SEGMENT, formatPoint, type PathStyle } from "./svgPath";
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

/** The start and end position of a node in a transition, in screen space. */
export type Trajectory = Segment;

/** The trajectories of the two ends of an edge. */
export interface TrajectoryPair {
  first: Trajectory;
  second: Trajectory;
}

interface TransitionPlan {
  nodes: { node: SceneNode; trajectory: Trajectory }[];
  edgeBatches: { key: string; style: PathStyle; trajectoryPairs: TrajectoryPair[] }[];
  dotBatches: { key: string; style: PathStyle; trajectories: Trajectory[] }[];
}

/** Returns the elements to animate: nodes and edges, or only dots in a large network. */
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
    const batches = batchDots(dotNodes, scene, viewport.zoom);
    const dotBatches = batches.map(({ key, style, nodes }) => ({
      key,
      style,
      trajectories: nodes.map(getTrajectory),
    }));
    return { nodes: [], edgeBatches: [], dotBatches };
  }

  const edgeCount = scene.edgeBatches.reduce((count, { edges }) => count + edges.length, 0);
  const edgeBatches = edgeCount > MAX_ANIMATED_EDGE_COUNT ? [] : scene.edgeBatches;
  return {
    nodes: scene.nodes.map((node) => ({ node, trajectory: getTrajectory(node) })),
    edgeBatches: edgeBatches.map((batch) => ({
      key: batch.key,
      style: getEdgeStyle(batch, viewport.zoom),
      trajectoryPairs: batch.edges.map(({ from, to }) => ({
        first: getTrajectory(from),
        second: getTrajectory(to),
      })),
    })),
    dotBatches: [],
  };
}

function formatPosition({ from, to }: Trajectory, progress: number): string {
  "worklet";
  return formatPoint(interpolatePoint(from, to, progress));
}

export function formatMovingEdges(trajectoryPairs: TrajectoryPair[], progress: number): string {
  "worklet";
  return trajectoryPairs
    .map(
      ({ first, second }) =>
        `M${formatPosition(first, progress)}L${formatPosition(second, progress)}`,
    )
    .join("");
}

export function formatMovingDots(trajectories: Trajectory[], progress: number): string {
  "worklet";
  return trajectories
    .map((trajectory) => `M${formatPosition(trajectory, progress)}${DOT_SEGMENT}`)
    .join("");
}
