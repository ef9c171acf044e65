export type UnitSystem = 'imperial' | 'metric';
