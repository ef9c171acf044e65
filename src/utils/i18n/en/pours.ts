export const pours = {} as const;
