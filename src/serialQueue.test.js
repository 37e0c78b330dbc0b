import { createSerialQueue } from './serialQueue';

test('does not start a task while the previous one is pending', async () => {
  const enqueueTask = createSerialQueue();
  const secondTask = jest.fn();

  enqueueTask(() => new Promise(() => {}));
  enqueueTask(secondTask);
  await jest.advanceTimersByTimeAsync(0);

  expect(secondTask).not.toHaveBeenCalled();
});

test('runs the task that follows a failed one', async () => {
  const enqueueTask = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Disk full.'))),
    enqueueTask(async () => 'saved'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
