import { CancellationError, createScheduler } from "./scheduler";

afterEach(() => jest.useRealTimers());

test("shouldYield is false within the time slice", () => {
  jest.useFakeTimers();
  const scheduler = createScheduler();

  jest.advanceTimersByTime(11);

  expect(scheduler.shouldYield()).toBe(false);
});

test("shouldYield is true after 12 ms", () => {
  jest.useFakeTimers();
  const scheduler = createScheduler();

  jest.advanceTimersByTime(12);

  expect(scheduler.shouldYield()).toBe(true);
});

test("yieldControl reports the progress", async () => {
  const onProgress = jest.fn();

  await createScheduler({ onProgress }).yieldControl(0.25);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("yieldControl rejects when the signal aborts while it waits", async () => {
  const controller = new AbortController();
  const pendingYield = createScheduler({ signal: controller.signal }).yieldControl(0);

  controller.abort();

  await expect(pendingYield).rejects.toThrow(CancellationError);
});
