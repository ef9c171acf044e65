/**
 * Returns a function that runs `task` after the current run, if any, has ended. Calls made during
 * one run share the next run. `task` must not reject.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  return () => {
    nextRun ??= lastRun.then(() => {
      nextRun = null;
      return task();
    });
    lastRun = nextRun;
    return nextRun;
  };
}
