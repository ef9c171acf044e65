import { describe, expect, it } from '@jest/globals';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import type { FieldKind } from '../../../src/utils/units/fieldKind';

const { t } = createI18n();

describe('the imperial formatter', () => {
  const formatter = createFormatter(t, 'imperial');

  it('shows zero inches in a plan length', () => {
    expect(formatter.formatPlanLength(30)).toBe(`30'-0"`);
  });

  it.each([
    [24, `24'`],
    [12.5, `12'-6"`],
    [0, '0"'],
  ])('formats %d ft compactly as %s', (lengthFt, expectedText) => {
    expect(formatter.formatCompactLength(lengthFt)).toBe(expectedText);
  });

  it('keeps a section length in inches', () => {
    expect(formatter.formatSectionLength(18)).toBe('18"');
  });

  it('groups the thousands of a count', () => {
    expect(formatter.formatCount(1_234_567)).toBe('1,234,567');
  });

  it('returns the value and the unit of a volume separately', () => {
    expect(formatter.formatVolume(7.407)).toEqual({ value: '7.41', unit: 'yd³', text: '7.41 yd³' });
  });

  it('leaves a quarter-yard order unchanged', () => {
    expect(formatter.formatOrderedVolume(7.75).text).toBe('7.75 yd³');
  });

  it('shows an empty order as 0.00', () => {
    expect(formatter.formatOrderedVolume(0).value).toBe('0.00');
  });

  it('drops the trailing zeros of a truck capacity', () => {
    expect(formatter.formatTruckCapacity(10).text).toBe('10 yd³');
  });

  it('rounds a material length up', () => {
    expect(formatter.formatLinearLength(99.1).text).toBe('100 lf');
  });

  it('does not round floating-point noise up', () => {
    expect(formatter.formatLinearLength(100.00000000000001).text).toBe('100 lf');
  });

  it.each<[number, FieldKind, string]>([
    [-22.5, 'angle', '-22.5°'],
    [5, 'percent', '5%'],
    [9.5, 'volume', '9.5 yd³'],
  ])('echoes %d as a %s', (value, kind, expectedText) => {
    expect(formatter.formatField(value, kind)).toBe(expectedText);
  });
});

describe('the metric formatter', () => {
  const formatter = createFormatter(t, 'metric');

  it('formats 30 ft as 9.144 m', () => {
    expect(formatter.formatPlanLength(30)).toBe('9.144 m');
  });

  it('rounds 4 in to 102 mm', () => {
    expect(formatter.formatSectionLength(4)).toBe('102 mm');
  });

  it('rounds a volume of 0.764 m³ to the nearest hundredth', () => {
    expect(formatter.formatVolume(1).text).toBe('0.76 m³');
  });

  it('rounds an order of 0.764 m³ up', () => {
    expect(formatter.formatOrderedVolume(1).text).toBe('0.77 m³');
  });

  it('formats 600 sq ft as 55.7 m²', () => {
    expect(formatter.formatArea(600).text).toBe('55.7 m²');
  });

  it('formats 846 lb as 384 kg', () => {
    expect(formatter.formatWeight(846).text).toBe('384 kg');
  });

  it('formats 10 tons as 9.1 t', () => {
    expect(formatter.formatTons(10).text).toBe('9.1 t');
  });
});

describe('weather in metric units', () => {
  const formatter = createFormatter(t, 'metric');

  it.each([
    [68, '20°C'],
    [31.5, '0°C'],
    [14, '-10°C'],
  ])('formats %d °F as %s', (temperatureF, expectedText) => {
    expect(formatter.formatTemperature(temperatureF).text).toBe(expectedText);
  });

  it('converts a wind speed', () => {
    expect(formatter.formatWindSpeed(17).text).toBe('27 km/h');
  });

  it('converts an evaporation rate', () => {
    expect(formatter.formatEvaporationRate(0.2).text).toBe('1.0 kg/m²/h');
  });
});
