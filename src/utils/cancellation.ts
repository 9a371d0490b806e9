export class CancellationError extends Error {
  constructor() {
    super("The operation was cancelled through its AbortSignal");
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export interface RunningTask {
  /** Resolves after a cancellation too, and rejects with any other error. */
  completion: Promise<void>;
  cancelTask: () => void;
}

export function startTask(task: (signal: AbortSignal) => Promise<void>): RunningTask {
  const controller = new AbortController();
  const completion = task(controller.signal).catch((error: unknown) => {
    if (!(error instanceof CancellationError)) throw error;
  });
  return { completion, cancelTask: () => controller.abort() };
}
