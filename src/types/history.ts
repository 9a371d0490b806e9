import type { NetworkContent, RelationshipType } from "./entities";
import type { Viewport } from "./geometry";

/** One undoable edit. Its two contents share every record that the edit left unchanged. */
export interface HistoryStep {
  /** Completes "Undid: …", as in "move Ben". */
  description: string;
  before: NetworkContent;
  after: NetworkContent;
  /** The relationship types that Undo removes and Redo adds. */
  createdTypes: RelationshipType[];
  /** The photo files that only one of the two contents references. */
  photoPaths: string[];
  /** The view that Undo restores, for an edit that also moved the camera. */
  previousViewport?: Viewport;
}
