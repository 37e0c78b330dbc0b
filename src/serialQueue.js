/**
 * Returns a function that runs each async `task` after the previous one has settled, and returns
 * the promise of that task.
 */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
