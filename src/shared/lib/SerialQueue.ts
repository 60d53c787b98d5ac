/** Runs asynchronous tasks one at a time, in the order that they were enqueued. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Also waits for the tasks that running tasks enqueue. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTask: Promise<unknown>;
    do {
      awaitedTask = this.lastTask;
      await awaitedTask;
    } while (awaitedTask !== this.lastTask);
  }
}
