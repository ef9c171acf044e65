export const jobEditor = {} as const;
