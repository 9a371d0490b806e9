import type { Drawing } from "@/lib/graph/drawing";
import type { Tree } from "@/lib/tree/types";
import type { Size, Viewport } from "@/types/geometry";
import type { TreeSubject } from "@/types/tree";

/** "subset" is the part of the network that the Graph highlights or filters. */
export type PictureSubject = "network" | "subset" | TreeSubject;

// Lengths are in picture points, which computePictureLayout relates to pixels.

/** The part of a picture between its heading and its legend. */
export type Figure =
  | { kind: "network"; size: Size; drawing: Drawing; viewport: Viewport }
  | { kind: "tree"; size: Size; tree: Tree };

export interface LegendEntry {
  symbol: "line" | "dashes" | "arrow" | "slash" | "region";
  color: string;
  label: string;
}

export interface Picture {
  title: string;
  subtitle: string;
  figure: Figure;
  legend: LegendEntry[];
}
