import type { Person } from "./entities";
import type { Point, Viewport } from "./geometry";

/** An empty `typeIds` matches every type. */
export interface ConnectionFilter {
  typeIds: string[];
  isStrongOnly: boolean;
}

/** What the user asked the Graph to highlight. */
export type GraphHighlight =
  | { kind: "person"; personId: string }
  | { kind: "focus"; personId: string; stepCount: 1 | 2 }
  | { kind: "path"; sourceId: string; targetId: string; pathIndex: number }
  | { kind: "group"; groupId: string }
  /** A suggested group. Without `title`, it is named after its first person. */
  | { kind: "people"; personIds: string[]; title?: string };

export interface Subgraph {
  personIds: ReadonlySet<string>;
  connectionIds: ReadonlySet<string>;
}

/** A GraphHighlight resolved against the current network: what the canvas draws. */
export interface GraphEmphasis {
  /** People drawn with the selection ring. */
  selectedPersonIds: string[];
  /** When present, everything outside it is dimmed. */
  subgraph?: Subgraph;
  /** The highlighted group. */
  groupId?: string;
}

/** What another part of the app asks of the Graph's camera. */
export type CameraRequest =
  /** Centres `positions`, and zooms to them. It does not move while `unlessInView` is in view. */
  | { kind: "fit"; positions: Point[]; unlessInView?: Point }
  /** Moves only if one of `positions` is out of view. */
  | { kind: "reveal"; positions: Point[] }
  /** Animates everyone from their previous position. Without `viewport`, it ends fitted. */
  | { kind: "transition"; previousPeople: Person[]; viewport?: Viewport };
