import type { Person } from "@/types/entities";
import type { Bounds, Point } from "@/types/geometry";
import { listNameForms } from "@/utils/shortNames";

import type { DrawingContext } from "./drawingContext";
import { inflateBounds } from "./geometry";
import { NAME_GAP, NAME_METRICS, NODE_DIAMETER, RING_DIAMETER } from "./metrics";
import { isPinned, type SceneNode } from "./scene";
import { layOutText, truncateLine, type PlacedText, type TextBlock } from "./textLayout";

// In points, at a text scale of 1.
/** Each name first reserves at most this width, at which a fitted group of 30 names everyone. */
const SHORTEST_NAME_WIDTH = 44;
/** A first name that has no space to show whole is tried again at this width. */
const TRUNCATED_NAME_WIDTH = 60;
/** A full name that collides on one line is tried again at this width. */
const NARROW_WRAP_WIDTH = 84;
/** A name grows only if it keeps this distance from the others. */
const EXPANSION_MARGIN = 2;

const OWNER_MARK = "(You)";

// From an avatar to its name, in order of preference. At ±1 the name is clear of the avatar.
// A fraction shifts it by that part of the avatar's radius, so that it stays within a fitted view.
const BELOW: Point = { x: 0, y: 1 };
const OTHER_VERTICAL_DIRECTIONS: Point[] = [
  { x: 0.6, y: 1 },
  { x: -0.6, y: 1 },
  { x: 0, y: -1 },
];
const OTHER_DIRECTIONS = [...OTHER_VERTICAL_DIRECTIONS, { x: 1, y: 0 }, { x: -1, y: 0 }];
const VERTICAL_DIRECTIONS = [BELOW, ...OTHER_VERTICAL_DIRECTIONS];
const ALL_DIRECTIONS = [BELOW, ...OTHER_DIRECTIONS];

/** A node that is mounted as a view. */
export interface NodeView {
  node: SceneNode;
  /** Of the avatar, in world units. */
  radius: number;
  name?: PlacedText & { direction: Point };
}

/** Includes the ring of a selected node. */
export function getOuterRadius({ node, radius }: NodeView): number {
  return node.isSelected ? (radius * RING_DIAMETER) / NODE_DIAMETER : radius;
}

export function getFullName({ name, isMe }: Person): string {
  return isMe ? `${name} ${OWNER_MARK}` : name;
}

/** Returns the first name, and the first name with an initial, where the name has them. */
function listShortNames({ name, isMe }: Person): string[] {
  const forms = listNameForms(name);
  return isMe ? ["You", `${forms[0]} ${OWNER_MARK}`] : forms.slice(0, 2);
}

function getNameBounds(
  view: NodeView,
  block: TextBlock,
  textUnit: number,
  direction = BELOW,
): Bounds {
  const width = block.width * textUnit;
  const height = block.height * textUnit;
  const distance = getOuterRadius(view) + NAME_GAP * textUnit;
  return {
    x: view.node.x + direction.x * distance + ((Math.trunc(direction.x) - 1) * width) / 2,
    y: view.node.y + direction.y * distance + ((direction.y - 1) * height) / 2,
    width,
    height,
  };
}

interface NamePlacement {
  directions?: Point[];
  /** The free distance that the name needs around it, in world units. */
  margin?: number;
  /** Places the name in the first direction if none is free. */
  isRequired?: boolean;
}

function placeName(
  view: NodeView,
  block: TextBlock,
  context: DrawingContext,
  placement: NamePlacement,
): boolean {
  const { obstacles, textUnit } = context;
  const { directions = [BELOW], margin = 0, isRequired } = placement;
  const getBounds = (direction: Point) => getNameBounds(view, block, textUnit, direction);
  const direction =
    directions.find((candidate) =>
      obstacles.isFree(inflateBounds(getBounds(candidate), margin), view),
    ) ?? (isRequired ? directions[0] : undefined);
  if (!direction) return false;
  view.name = { text: block.text, bounds: getBounds(direction), direction };
  obstacles.addRectangle(view.name.bounds, view);
  return true;
}

/** Reserves space for the shortest form of the name. A pinned node always gets it. */
export function placeShortestName(
  view: NodeView,
  context: DrawingContext,
  placement: NamePlacement = {},
): boolean {
  const [shortestName] = listShortNames(view.node.person);
  const text = truncateLine(shortestName, NAME_METRICS.fontSize, SHORTEST_NAME_WIDTH);
  const block = layOutText(text, NAME_METRICS);
  const pinnedPlacement = { directions: ALL_DIRECTIONS, isRequired: true };
  return placeName(view, block, context, isPinned(view.node) ? pinnedPlacement : placement);
}

/** Names as many of `views` as possible: below their avatars, and failing that beside them. */
export function placeShortestNames(views: NodeView[], context: DrawingContext): void {
  const unnamedViews = views.filter((view) => !placeShortestName(view, context));
  for (const view of unnamedViews) {
    placeShortestName(view, context, { directions: OTHER_DIRECTIONS });
  }
}

/**
 * Replaces each placed name with the longest form that fits. Everyone gets "Anna M." before anyone
 * gets a full name, so that one long name does not truncate its neighbours.
 */
export function expandNames(views: NodeView[], context: DrawingContext): void {
  const margin = EXPANSION_MARGIN * context.textUnit;

  function replaceName(view: NodeView, text: string, wrapWidth?: number): boolean {
    if (!view.name || view.name.text === text) return true;
    const block = layOutText(text, NAME_METRICS, wrapWidth);
    if (view.node.person.isMe && !block.text.endsWith(OWNER_MARK)) return false;
    return placeName(view, block, context, { directions: [view.name.direction], margin });
  }

  const namedViews = views.filter((view) => view.name);
  for (const view of namedViews) {
    const shortNames = listShortNames(view.node.person);
    if (shortNames.findLast((name) => replaceName(view, name))) continue;
    // The name is better whole, even if that moves it. Beside its avatar it could leave the screen.
    const block = layOutText(shortNames[0], NAME_METRICS);
    if (placeName(view, block, context, { directions: VERTICAL_DIRECTIONS })) continue;
    replaceName(view, truncateLine(shortNames[0], NAME_METRICS.fontSize, TRUNCATED_NAME_WIDTH));
  }
  for (const view of namedViews) {
    const fullName = getFullName(view.node.person);
    if (!replaceName(view, fullName)) replaceName(view, fullName, NARROW_WRAP_WIDTH);
  }
}
