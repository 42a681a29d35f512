export type PhotoLibraryAdapter = object;
