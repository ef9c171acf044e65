export const foundationEditor = {} as const;
