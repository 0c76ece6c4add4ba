import { serializeCache } from '@/api/persistedCache';

function createQuery(key, state) {
  return { queryKey: [key], queryHash: key, state: { dataUpdatedAt: 0, ...state } };
}

function getStoredQueries(queries) {
  const cache = { timestamp: 0, buster: '', clientState: { mutations: [], queries } };
  return JSON.parse(serializeCache(cache)).clientState.queries;
}

it('drops the oldest queries that exceed the size limit', () => {
  const data = 'x'.repeat(250_000);
  const queries = [1, 2, 3].map((time) =>
    createQuery(`query-${time}`, { data, dataUpdatedAt: time }),
  );

  expect(getStoredQueries(queries).map((query) => query.queryHash)).toEqual(['query-3', 'query-2']);
});

it('keeps a saved event when newer queries fill the cache', () => {
  const data = { viewer: { isSaved: true }, title: 'x'.repeat(250_000) };
  const savedEvent = { ...createQuery('saved-event', { data }), queryKey: [{ _id: 'getEvent' }] };
  const newerQueries = [1, 2].map((time) =>
    createQuery(`query-${time}`, { data: data.title, dataUpdatedAt: time }),
  );

  const queries = getStoredQueries([savedEvent, ...newerQueries]);

  expect(queries.map((query) => query.queryHash)).toEqual(['saved-event', 'query-2']);
});

it('stores the first three pages of a list', () => {
  const data = { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] };

  const [query] = getStoredQueries([createQuery('list', { data })]);

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });
});

it('does not store the token in the error of a failed refetch', () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };

  const queries = getStoredQueries([
    createQuery('me', { data: {}, error, fetchFailureReason: error }),
  ]);

  expect(JSON.stringify(queries)).not.toContain('secret');
});
