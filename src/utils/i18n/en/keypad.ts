export const keypad = {} as const;
