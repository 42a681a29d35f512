import type { MapViewAdapter } from './types';

export function createMapViewAdapter(): MapViewAdapter {
  return { TileMap: null };
}
