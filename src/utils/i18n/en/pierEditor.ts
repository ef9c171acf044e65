export const pierEditor = {} as const;
