export const progress = {} as const;

export const progressErrors = {} as const;
