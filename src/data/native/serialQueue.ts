export interface SerialQueue {
  /** Starts `task` after every earlier task has settled. */
  enqueueTask<T>(task: () => Promise<T>): Promise<T>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = tail.then(task);
      // A rejection belongs to its caller and must not block later tasks.
      tail = result.catch(() => {});
      return result;
    },
  };
}
