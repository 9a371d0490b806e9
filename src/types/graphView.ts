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
  | { kind: "group"; name: string; personIds: string[] };

export interface Subgraph {
  personIds: ReadonlySet<string>;
  connectionIds: ReadonlySet<string>;
}

/** A GraphHighlight resolved against the current network: what the canvas draws. */
export interface GraphEmphasis {
  /** People drawn with the selection ring. */
  ringedPersonIds: string[];
  /** When present, everything outside it is dimmed. */
  subgraph?: Subgraph;
}
