import { describe, expect, it, vi } from 'vitest';
import { providerCache } from '../../../src/features/providerCache/tables.js';
import { createTestDependencies } from '../../support/createTestDependencies.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const BOISE = { lat: 43.61, lon: -116.2 };
const PHOENIX = { lat: 33.45, lon: -112.07 };
const IP_ADDRESS = '192.0.2.1';

/** Instances on one database share nothing else, like separate processes. */
function createInstance(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
  const dependencies = createTestDependencies(databaseUrl, environment);
  return {
    ...dependencies,
    fetchWeather: vi.spyOn(dependencies.providers.weatherProvider, 'fetchWeather'),
    getEntry: (coordinates = BOISE) =>
      dependencies.caches.forecast.getEntry(coordinates, IP_ADDRESS),
  };
}

it('shares an entry between coordinates that round alike', async () => {
  const { getEntry, fetchWeather } = createInstance(await createTestDatabase());
  await getEntry({ lat: 43.6135, lon: -116.2035 });
  await getEntry({ lat: 43.6061, lon: -116.1962 });
  expect(fetchWeather.mock.calls).toEqual([[BOISE]]);
});

it.each([
  ['2027-01-10T12:59:59Z', 1],
  ['2027-01-10T13:00:00Z', 2],
])('after a second request at %s, has made %i provider calls', async (now, expectedCallCount) => {
  const { getEntry, fetchWeather, clock } = createInstance(await createTestDatabase());
  await getEntry();
  clock.setNow(now);
  await getEntry();
  expect(fetchWeather).toHaveBeenCalledTimes(expectedCallCount);
});

it('makes one provider call for simultaneous misses in two instances', async () => {
  const databaseUrl = await createTestDatabase();
  const instances = [createInstance(databaseUrl), createInstance(databaseUrl)];
  await Promise.all(
    instances.flatMap(({ getEntry }) => Array.from({ length: 12 }, () => getEntry())),
  );
  expect(instances.flatMap(({ fetchWeather }) => fetchWeather.mock.calls)).toHaveLength(1);
});

it('makes one provider call for simultaneous misses when that call fails', async () => {
  const { getEntry, fetchWeather } = createInstance(await createTestDatabase());
  fetchWeather.mockRejectedValue(new Error('Outage.'));
  await Promise.allSettled([getEntry(), getEntry(), getEntry()]);
  expect(fetchWeather).toHaveBeenCalledOnce();
});

it('retries the provider 5 s after a failure', async () => {
  const { getEntry, fetchWeather, clock } = createInstance(await createTestDatabase());
  fetchWeather.mockRejectedValueOnce(new Error('Outage.'));
  await expect(getEntry()).rejects.toMatchObject({ status: 502 });
  clock.setNow('2027-01-10T12:00:05Z');
  expect((await getEntry()).fetchedAt).toEqual(new Date('2027-01-10T12:00:05Z'));
});

it('takes over the expired lease of an instance that never finishes', async () => {
  const databaseUrl = await createTestDatabase();
  const stalledInstance = createInstance(databaseUrl);
  stalledInstance.fetchWeather.mockReturnValue(new Promise(() => undefined));
  void stalledInstance.getEntry();
  await vi.waitUntil(() => stalledInstance.fetchWeather.mock.calls.length > 0, { timeout: 10_000 });

  const { getEntry, clock } = createInstance(databaseUrl);
  clock.setNow('2027-01-10T12:00:08Z');
  expect((await getEntry()).fetchedAt).toEqual(new Date('2027-01-10T12:00:08Z'));
});

it('deletes a forecast after 16 days', async () => {
  const { getEntry, clock, database } = createInstance(await createTestDatabase());
  await getEntry();
  clock.setNow('2027-01-26T12:00:01Z');
  await getEntry(PHOENIX);
  expect(await database.select().from(providerCache)).toMatchObject([
    { key: 'forecast:33.45,-112.07' },
  ]);
});

describe('at the rate limit', () => {
  async function createLimitedInstance() {
    const instance = createInstance(await createTestDatabase(), { PROVIDER_LIMIT_PER_MINUTE: '1' });
    await instance.getEntry();
    return instance;
  }

  it('rejects a miss with 429', async () => {
    const { getEntry } = await createLimitedInstance();
    await expect(getEntry(PHOENIX)).rejects.toMatchObject({ status: 429 });
  });

  it.each([
    ['fresh', '2027-01-10T12:30:00Z'],
    ['stale', '2027-01-10T15:00:00Z'],
  ])('serves a %s entry', async (_state, now) => {
    const { getEntry, clock } = await createLimitedInstance();
    clock.setNow(now);
    expect((await getEntry()).fetchedAt).toEqual(new Date('2027-01-10T12:00:00Z'));
  });

  it('serves another IP address after a rejected miss', async () => {
    const { getEntry, caches } = await createLimitedInstance();
    await Promise.allSettled([getEntry(PHOENIX)]);
    const { value } = await caches.forecast.getEntry(PHOENIX, '192.0.2.2');
    expect(value.timeZone).toBe('America/Phoenix');
  });
});
