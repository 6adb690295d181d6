/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
