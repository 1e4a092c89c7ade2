/** Returns a function that schedules `task`. Runs never overlap, and waiting calls share one. */
export function createSerialTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => void {
  let queue = Promise.resolve()
  let isWaiting = false

  function runTask() {
    isWaiting = false
    return task()
  }

  return () => {
    if (isWaiting) return
    isWaiting = true
    queue = queue.then(runTask).catch(onError)
  }
}
