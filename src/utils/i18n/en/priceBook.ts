export const priceBook = {} as const;
