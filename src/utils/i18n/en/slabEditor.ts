export const slabEditor = {} as const;
