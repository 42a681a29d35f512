export const workoutImport = {} as const;

export const workoutImportErrors = {} as const;
