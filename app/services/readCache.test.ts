import { dehydrate, QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '../stores/sessionStore';
import { ApiError } from '../utils/ApiError';
import { packReads, readCacheOptions } from './readCache';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

let client: QueryClient;

beforeEach(() => {
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  useSessionStore.setState({ session: { token: 't', userId: 'u', needsOnboarding: false } });
});

const packed = () => packReads({ timestamp: 0, buster: '', clientState: dehydrate(client, readCacheOptions.dehydrateOptions) });
const stored = () =>
  Object.fromEntries(JSON.parse(packed()).clientState.queries.map(query => [query.queryKey.join('/'), query.state.data]));
const failRefresh = (queryKey: string[], error: ApiError) => client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });

test('addresses and children’s names never reach the disk', () => {
  client.setQueryData(['addresses'], [{ line1: '12 Elm Street' }]);
  client.setQueryData(['orders', '1'], { id: '1', ship_to: { line1: '12 Elm Street' } });
  client.setQueryData(['sizeAlerts'], [{ label: 'Maya', size_value: 8 }]);
  expect(stored()).toEqual({ 'orders/1': { id: '1', ship_to: null }, sizeAlerts: [{ label: null, size_value: 8 }] });
});

test('a long browse stays within the limit and does not push out the orders', () => {
  client.setQueryData(['orders'], ['mine'], { updatedAt: 1 });
  for (let search = 0; search < 200; search++) {
    const pages = Array(10).fill('x'.repeat(5000));
    client.setQueryData(['browse', search], { pages, pageParams: pages.map(() => null) }, { updatedAt: 2 + search });
  }
  expect(packed().length).toBeLessThan(650_000);
  expect(stored().orders).toEqual(['mine']);
  expect(stored()['browse/199'].pages).toHaveLength(2);
  expect(stored()['browse/0']).toBeUndefined();
});

test('the last answer outlives a lost connection, but not a refusal', async () => {
  client.setQueryData(['listing', 'a'], 'kept');
  client.setQueryData(['listing', 'b'], 'removed since');
  await failRefresh(['listing', 'a'], new ApiError(null, { code: 'no_reply', message: '' }));
  await failRefresh(['listing', 'b'], new ApiError(410, { code: 'removed', message: '' }));
  expect(stored()).toEqual({ 'listing/a': 'kept' });
});

test('nothing is stored once the user has signed out', () => {
  client.setQueryData(['me'], { display_name: 'Dana' });
  useSessionStore.setState({ session: null });
  expect(stored()).toEqual({});
});
