export const races = {} as const;

export const racesErrors = {} as const;
