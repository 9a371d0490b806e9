/** Returns a function that runs each task after all earlier tasks have settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
