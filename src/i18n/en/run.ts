export const run = {} as const;

export const runErrors = {} as const;
