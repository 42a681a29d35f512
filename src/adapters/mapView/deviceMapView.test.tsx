import { act, render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { locateOnCourse } from '../../../tests/builders';
import { createMapViewAdapter } from './deviceMapView';
import { GoogleMap } from './GoogleMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const LINE = [locateOnCourse(0), locateOnCourse(1000)];
const MOVED_LINE = LINE.map(({ lat }) => ({ lat, lon: 6 }));

function buildMap(line = LINE) {
  return (
    <GoogleMap
      isInteractive
      viewport={{ width: 300, height: 200, padding: 50 }}
      bounds={line}
      solidLines={[line]}
      dottedLines={[]}
      overlays={[{ key: 'start', coordinate: locateOnCourse(0), icon: <></> }]}
    />
  );
}

function listProps(type: string) {
  return screen.root.findAllByType(type).map((element: typeof screen.root) => element.props);
}

function dragMap() {
  act(() => listProps('MapView')[0]?.onRegionChangeStart({}, { isGesture: true }));
}

test.each([
  [true, GoogleMap],
  [false, null],
])('hasMapKey=%s decides whether a tile map is offered', (hasKey, expected) => {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasMapKey: { ios: hasKey, android: hasKey } });

  expect(createMapViewAdapter().TileMap).toBe(expected);
});

test('shows twice the height of a line when half the viewport is padding', () => {
  render(buildMap());

  expect(listProps('MapView')[0]?.initialRegion.latitudeDelta).toBeCloseTo(0.018, 4);
});

test('mounts no polyline for a single point', () => {
  render(buildMap([locateOnCourse(0)]));

  expect(listProps('Polyline')).toEqual([]);
});

test('gives markers a higher zIndex than lines, so that the renderer reorders no child', () => {
  render(buildMap());

  const zIndexes = [...listProps('Polyline'), ...listProps('Marker')].map(({ zIndex }) => zIndex);
  expect(zIndexes).toEqual([2, 3, 4]);
});

test('stops following the route after a drag', () => {
  render(buildMap());
  dragMap();

  screen.rerender(buildMap(MOVED_LINE));

  expect(listProps('MapView')[0]?.region.longitude).toBe(5);
});

test('follows the route again after recentering', async () => {
  render(buildMap());
  dragMap();
  screen.rerender(buildMap(MOVED_LINE));

  await userEvent.press(screen.getByRole('button', { name: 'Show the whole route' }));

  expect(listProps('MapView')[0]?.region.longitude).toBe(6);
});
