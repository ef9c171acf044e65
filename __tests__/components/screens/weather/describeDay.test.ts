import {
  findHourRiskLevel,
  needsNoProtection,
} from '../../../../src/components/screens/weather/describeDay';

describe('needsNoProtection', () => {
  it('is true without add-ons or missing inputs', () => {
    expect(needsNoProtection({ addOns: [], reasons: [] })).toBe(true);
  });

  it('is false with an add-on', () => {
    expect(needsNoProtection({ addOns: ['blankets'], reasons: [] })).toBe(false);
  });

  it('is false with a missing input', () => {
    const reason = { code: 'missingLowTemperature', level: 'moderate', value: null } as const;
    expect(needsNoProtection({ addOns: [], reasons: [reason] })).toBe(false);
  });
});

describe('findHourRiskLevel', () => {
  const reasons = [
    { code: 'wind', level: 'moderate', value: 17 },
    { code: 'cold', level: 'high', value: 34 },
  ] as const;

  it.each([
    ['windMph', 16.6, 'moderate'],
    ['windMph', 12, undefined],
    ['tempF', 34.2, 'high'],
    ['tempF', 50, undefined],
    ['tempF', null, undefined],
    ['precipPct', 17, undefined],
  ] as const)('rates %s of %p as %p', (metric, value, expected) => {
    expect(findHourRiskLevel(reasons, metric, value)).toBe(expected);
  });
});
