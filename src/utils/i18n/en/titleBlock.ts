export const titleBlock = {} as const;
