import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleMap } from './GoogleMap';
import type { MapViewAdapter } from './types';

export function createMapViewAdapter(): MapViewAdapter {
  // Mounting a map without a key crashes Android.
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return { TileMap: hasMapKey ? GoogleMap : null };
}
