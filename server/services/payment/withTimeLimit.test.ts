import { PROVIDER_SECONDS, withTimeLimit } from './withTimeLimit';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a call that hangs fails at the limit', async () => {
  const call = withTimeLimit({ lookUp: () => new Promise(() => undefined) }).lookUp('attempt');
  jest.advanceTimersByTime(PROVIDER_SECONDS * 1000);
  await expect(call).rejects.toThrow('did not answer in time');
});

test('a call that answers leaves no timer behind', async () => {
  await withTimeLimit({ refund: async () => undefined }).refund('ref');
  await Promise.resolve();
  expect(jest.getTimerCount()).toBe(0);
});
