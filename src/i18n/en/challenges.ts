export const challenges = {} as const;

export const challengesErrors = {} as const;
