import { SerialQueue } from './SerialQueue';

const waitForTimer = () => new Promise(resolve => setTimeout(resolve));

test('starts a task only after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const finished: string[] = [];

  queue.enqueue(() => waitForTimer().then(() => finished.push('slow')));
  await queue.enqueue(async () => finished.push('fast'));

  expect(finished).toEqual(['slow', 'fast']);
});

test('gives a rejection to its caller, and still runs the next task', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.enqueue(() => Promise.reject(new Error('Task rejected'))),
    queue.enqueue(async () => undefined),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('waitUntilIdle also waits for a task that a running task enqueues', async () => {
  const queue = new SerialQueue();
  const onFinish = jest.fn();
  queue.enqueue(async () => {
    queue.enqueue(() => waitForTimer().then(onFinish));
  });

  await queue.waitUntilIdle();

  expect(onFinish).toHaveBeenCalled();
});
