import type { BarSize } from '../../api/generated/types.gen';

export const BAR_SIZES: readonly BarSize[] = ['#3', '#4', '#5', '#6'];

export const BAR_DIAMETERS_IN: Record<BarSize, number> = {
  '#3': 0.375,
  '#4': 0.5,
  '#5': 0.625,
  '#6': 0.75,
};

export const BAR_WEIGHTS_LB_PER_FT: Record<BarSize, number> = {
  '#3': 0.376,
  '#4': 0.668,
  '#5': 1.043,
  '#6': 1.502,
};
