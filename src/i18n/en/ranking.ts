export const ranking = {} as const;

export const rankingErrors = {} as const;
