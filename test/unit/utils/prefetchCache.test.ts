import { createPrefetchCache } from '../../../src/utils/prefetchCache';

const loadGreeting = async (name: string) => `Hello ${name}`;

test('a result is returned for the same call only', async () => {
  const cache = createPrefetchCache();
  await cache.prefetchResult(loadGreeting, ['Asha']);

  expect(cache.getResult(loadGreeting, ['Asha'])?.data).toBe('Hello Asha');
  expect(cache.getResult(loadGreeting, ['Ravi'])).toBeUndefined();
  expect(
    cache.getResult(async (name: string) => name, ['Asha'])
  ).toBeUndefined();
});

test('a running call is not repeated', async () => {
  const cache = createPrefetchCache();
  const load = jest.fn(loadGreeting);
  await Promise.all([
    cache.prefetchResult(load, ['Asha']),
    cache.prefetchResult(load, ['Asha']),
  ]);

  expect(load).toHaveBeenCalledTimes(1);
});

test('a call that was running when the cache was cleared leaves no result', async () => {
  const cache = createPrefetchCache();
  const completion = cache.prefetchResult(loadGreeting, ['Asha']);
  cache.clearResult();
  await completion;

  expect(cache.getResult(loadGreeting, ['Asha'])).toBeUndefined();
});

test('a result that was already read is not fresh once the cache is cleared', async () => {
  const cache = createPrefetchCache();
  await cache.prefetchResult(loadGreeting, ['Asha']);
  const result = cache.getResult(loadGreeting, ['Asha']);
  expect(result?.isFresh()).toBe(true);
  cache.clearResult();

  expect(result?.isFresh()).toBe(false);
});

test('a failed call resolves and leaves no result', async () => {
  const cache = createPrefetchCache();
  const load = () => Promise.reject(new Error('SQLITE_IOERR'));
  await cache.prefetchResult(load, []);

  expect(cache.getResult(load, [])).toBeUndefined();
});
