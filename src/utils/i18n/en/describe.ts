export const describe = {} as const;
