export const describeReview = {} as const;
