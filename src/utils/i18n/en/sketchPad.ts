export const sketchPad = {} as const;
