/**
 * Returns `enqueue(task)`, which calls `task` once every earlier task has settled,
 * and returns its result.
 */
export function createSerialQueue() {
  let previous = Promise.resolve();
  return task => {
    const runTask = () => task();
    previous = previous.then(runTask, runTask);
    return previous;
  };
}
