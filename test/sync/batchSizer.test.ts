import { createBatchSizer } from '../../src/services/sync/batchSizer';

test.each([
  [50, 2000],
  [1000, 400],
  [12_000, 100],
])(
  'after 100 records in %i ms the next batch holds %i',
  async (durationMs, expectedSize) => {
    const getElapsedTime = jest
      .fn()
      .mockReturnValueOnce(0)
      .mockReturnValueOnce(durationMs);
    const sizer = createBatchSizer({ getElapsedTime });

    await sizer.measureRequest(100, Promise.resolve());

    expect(sizer.getSize()).toBe(expectedSize);
  }
);
