export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A task's failure reaches only its own caller. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}

/** Logs the failure of an operation that must not interrupt recording. */
export async function logFailure(operationName: string, operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    // Only the message is logged: an error object can hold a request with its token and coordinates.
    console.warn(`${operationName} failed: ${String(error)}`);
  }
}
