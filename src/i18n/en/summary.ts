export const summary = {} as const;

export const summaryErrors = {} as const;
