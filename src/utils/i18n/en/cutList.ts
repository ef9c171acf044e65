export const cutList = {} as const;
