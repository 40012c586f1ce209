/**
 * Returns a function that schedules `task`. Runs never overlap, and all calls made before a run
 * starts share that run. `task` handles its own errors.
 */
export function createSerialRunner(task: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  let isScheduled = false;
  return () => {
    if (isScheduled) return;
    isScheduled = true;
    lastRun = lastRun.then(() => {
      isScheduled = false;
      return task();
    });
  };
}
