import { runIncrementalTask } from './incremental-task';

function* runForever() {
    for (;;) yield 0.5;
}

test('an endless task lets a timer run and stops when aborted', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    expect(await runIncrementalTask(runForever(), { signal: controller.signal })).toBeNull();
});

test('progress is reported between time slices', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await runIncrementalTask(runForever(), { signal: controller.signal, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5]]);
});
