export const organizer = {} as const;

export const organizerErrors = {} as const;
