export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle whose top-left corner is (x, y). */
export interface Bounds extends Point, Size {}

/** (x, y) is the world point at the centre of the canvas. `zoom` is screen points per world unit. */
export interface Viewport extends Point {
  zoom: number;
}
