export type HealthStoreAdapter = object;
