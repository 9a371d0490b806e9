export class CancellationError extends Error {
  constructor() {
    super("The operation was cancelled through its AbortSignal");
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}
