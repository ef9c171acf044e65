export const units = {
  meters: 'm',
  millimeters: 'mm',
  linearFeet: 'lf',
  squareFeet: 'sq ft',
  squareMeters: 'm²',
  cubicYards: 'yd³',
  cubicMeters: 'm³',
  pounds: 'lb',
  kilograms: 'kg',
  tons: 'tons',
  tonnes: 't',
} as const;
