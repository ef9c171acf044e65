import { needsNoProtection } from '../../../../src/components/screens/weather/describeDay';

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
