export const lastTruck = {} as const;
