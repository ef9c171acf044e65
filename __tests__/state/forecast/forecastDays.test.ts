import { selectJobRisk } from '../../../src/state/forecast/forecastSelectors';
import { fetchForecast } from '../../../src/state/forecast/forecastThunks';
import { pourChanged } from '../../../src/state/jobs/jobsSlice';
import { updateClock } from '../../../src/state/session/callApi';
import { createSignedInPhone } from '../session/createTestPhone';
import { JOB_ID } from '../support/stateFixtures';
import { BOISE_SITE, getBoiseForecast, getJob, NOW_MS, startBoiseJob } from './forecastFixtures';

async function createPhoneWithForecast() {
  const phone = await createSignedInPhone('trial');
  startBoiseJob(phone.store);
  await phone.store.dispatch(fetchForecast(BOISE_SITE));
  return phone;
}

describe('the visible days', () => {
  it.each([
    ['after midnight on a phone in Berlin', '2027-10-07T00:30:00+02:00', '2027-10-06'],
    ['1 ms before midnight at the site', '2027-10-06T23:59:59.999-06:00', '2027-10-06'],
    ['at midnight at the site', '2027-10-07T00:00:00-06:00', '2027-10-07'],
    ['before midnight on a phone in Honolulu', '2027-10-06T21:00:00-10:00', '2027-10-07'],
  ])("start at the site's date %s", async (_title, time, expectedDate) => {
    const { store } = await createPhoneWithForecast();
    expect(getBoiseForecast(store, Date.parse(time))?.days[0]?.date).toBe(expectedDate);
  });

  it('are empty after the last day', async () => {
    const { store } = await createPhoneWithForecast();
    expect(getBoiseForecast(store, Date.UTC(2027, 9, 22, 6))?.days).toEqual([]);
  });

  it('are today only, without a best day, after the subscription expires', async () => {
    const phone = await createSignedInPhone('trial');
    const trialEndMs = Date.parse(phone.store.getState().session.account?.proUntil ?? '');
    phone.advanceDays((trialEndMs - NOW_MS) / 86_400_000 - 1);
    await phone.store.dispatch(fetchForecast(BOISE_SITE));
    phone.advanceDays(1);
    phone.store.dispatch(updateClock());
    expect(getBoiseForecast(phone.store, trialEndMs)).toMatchObject({
      days: [{ rating: 'low' }],
      bestDate: null,
    });
  });
});

describe('the best day', () => {
  it('is marked until it ends', async () => {
    const { store } = await createPhoneWithForecast();
    expect(getBoiseForecast(store, Date.UTC(2027, 9, 8, 5))?.bestDate).toBe('2027-10-07');
  });

  it('is never a past day', async () => {
    const { store } = await createPhoneWithForecast();
    expect(getBoiseForecast(store, Date.UTC(2027, 9, 8, 6))?.bestDate).toBeNull();
  });
});

describe("a job's risk", () => {
  const TODAY_RISK = { rating: 'high', date: '2027-10-06', isPourDate: false };

  it.each([
    ["today's without a pour date", [], TODAY_RISK],
    ["today's after the last pour", ['2027-10-05'], TODAY_RISK],
    ["today's for a pour beyond the forecast", ['2027-12-01'], TODAY_RISK],
    [
      "the next pour date's",
      ['2027-10-12', '2027-10-01', '2027-10-09'],
      { rating: 'low', date: '2027-10-09', isPourDate: true },
    ],
  ])('is %s', async (_title, dates, expectedRisk) => {
    const { store } = await createPhoneWithForecast();
    dates.forEach((date, index) =>
      store.dispatch(pourChanged({ jobId: JOB_ID, pourNumber: index + 1, changes: { date } })),
    );
    expect(selectJobRisk(store.getState(), getJob(store), NOW_MS)).toEqual(expectedRisk);
  });
});
