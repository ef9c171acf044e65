import { describe, expect, it } from '@jest/globals';
import { listHourlyBars } from '../../../../src/components/screens/weather/hourlyBars';

function createHour(hour: number, windMph: number | null) {
  return { hour, windMph, tempF: 60, precipPct: 0, evaporationRate: 0 };
}

describe('listHourlyBars', () => {
  it('keeps a null value as a gap', () => {
    expect(listHourlyBars([createHour(0, null)], 'windMph')[0]).toEqual({
      hour: 0,
      value: null,
      heightFraction: 0,
    });
  });

  it('leaves a gap at the hour that daylight saving skips', () => {
    const bars = listHourlyBars([createHour(1, 5), createHour(3, 7)], 'windMph');
    expect(bars.slice(1, 4).map(({ value }) => value)).toEqual([5, null, 7]);
  });

  it('draws short bars on a calm day', () => {
    expect(listHourlyBars([createHour(0, 5)], 'windMph')[0]?.heightFraction).toBe(0.25);
  });
});
