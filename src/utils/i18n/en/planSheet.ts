export const planSheet = {} as const;
