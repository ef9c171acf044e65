export const stepsEditor = {} as const;
