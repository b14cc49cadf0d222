import { coalesceTask, createTaskQueue } from '../tasks';

function waitForTick(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('createTaskQueue', () => {
  it('starts a task only after the previous one has finished', async () => {
    const enqueue = createTaskQueue();
    const finishedNames: string[] = [];
    await Promise.all([
      enqueue(() => waitForTick().then(() => finishedNames.push('slow'))),
      enqueue(async () => finishedNames.push('fast')),
    ]);
    expect(finishedNames).toEqual(['slow', 'fast']);
  });

  it('continues after a rejected task', async () => {
    const enqueue = createTaskQueue();
    await expect(enqueue(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');
    await expect(enqueue(async () => 'next')).resolves.toBe('next');
  });
});

describe('coalesceTask', () => {
  it('serves all the requests made during one run with one further run', async () => {
    let runCount = 0;
    const requestRun = coalesceTask(async () => {
      runCount += 1;
      await waitForTick();
      return runCount;
    });
    const firstRun = requestRun();
    await Promise.resolve();
    expect(await Promise.all([firstRun, requestRun(), requestRun()])).toEqual([1, 2, 2]);
  });
});
