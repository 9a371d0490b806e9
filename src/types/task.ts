/** Options of an operation that can run for longer than a frame. */
export interface TaskOptions {
  /** After an abort, the operation rejects with a CancellationError. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
