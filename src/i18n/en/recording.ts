export const recording = {} as const;

export const recordingErrors = {} as const;
