/** Options of an operation that can run for longer than a frame. */
export interface TaskOptions {
  /** After an abort, the operation rejects with a CancellationError. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * A computation that yields after each short step, so that runInSlices can pause it. A step yields
 * the completed fraction, a promise to wait for, or nothing.
 */
export type TaskGenerator<Result = void> = Generator<number | Promise<void> | void, Result>;
