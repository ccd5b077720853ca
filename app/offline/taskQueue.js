/** Returns a function that runs asynchronous tasks one at a time, in order, and returns each task's own promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);

    // The caller receives the rejection through `result`; it must not stop the tasks that follow.
    lastTask = result.catch(() => {});

    return result;
  };
}
