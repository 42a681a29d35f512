export const raceEditor = {} as const;

export const raceEditorErrors = {} as const;
