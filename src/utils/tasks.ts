export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A rejected task does not stop the ones after it. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/**
 * Wraps `task` so that runs never overlap, and all requests made during one run share the next.
 * The returned promise settles with the first run that starts after the request.
 */
export function coalesceTask<T>(task: () => Promise<T>): () => Promise<T> {
  const enqueue = createTaskQueue();
  let waitingRun: Promise<T> | null = null;
  return () => {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
