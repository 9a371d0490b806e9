export function createFailingOperation(error: Error): () => Promise<never> {
  return () => Promise.reject(error);
}

export function addDelay<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
  delayMs: number,
): typeof operation {
  return async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return operation(...args);
  };
}

export const rejectRead = createFailingOperation(new Error("EIO: input/output error"));
export const rejectWrite = createFailingOperation(new Error("ENOSPC: no space left on device"));
