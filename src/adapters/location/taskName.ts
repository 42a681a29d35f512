/** The operating system stores this name with the registration, so it must not change between releases. */
export const LOCATION_TASK_NAME = 'run-location';
