/** The geometry of the Sign in artwork: an imaginary city, in points of a 390 pt wide phone. */

import type { CheckpointIconKind } from '../map/CheckpointIcon';

const BLOCK_SIZE = 23.6;
// The grid extends far to the left, because a small phone shows the map zoomed out and aligned to the right.
const COLUMNS = buildRange(-24, 17);
const ROWS = buildRange(-17, 14);
const AVENUE_INTERVAL = 5;
const BUILDING_LAYOUTS = [
  'm3 3h7v17h-7zm10 0h7v7h-7zm0 10h7v7h-7z',
  'm3 3h17v8h-17zm0 11h10v6h-10z',
  'm3 3h17v17h-6v-10h-11z',
  'm3 3h8v8h-8zm11 0h6v17h-6z',
  'm3 3h10v6h-10zm0 9h17v8h-17z',
];
const PARKS = [
  { column: 5, row: 0, columnCount: 3, rowCount: 3 },
  { column: 1, row: -5, columnCount: 3, rowCount: 3 },
  { column: 11, row: -1, columnCount: 3, rowCount: 3 },
  { column: -4, row: -2, columnCount: 3, rowCount: 2 },
  { column: 2, row: 7, columnCount: 3, rowCount: 3 },
  { column: -14, row: -3, columnCount: 4, rowCount: 3 },
];
const RIVERSIDE_CURVES = 'C290 244 258 282 208 301C178 313 150 315 126 313.5';

function buildRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

function buildMoveCommand(column = 0, row = 0): string {
  return `M${(column * BLOCK_SIZE).toFixed(1)} ${(row * BLOCK_SIZE).toFixed(1)}`;
}

function buildStreetPath(blockInterval: number): string {
  const isStreet = (index: number): boolean => index % blockInterval === 0;
  return [
    ...COLUMNS.filter(isStreet).map((column) => `${buildMoveCommand(column, ROWS[0])}v${ROWS.length * BLOCK_SIZE}`),
    ...ROWS.filter(isStreet).map((row) => `${buildMoveCommand(COLUMNS[0], row)}h${COLUMNS.length * BLOCK_SIZE}`),
  ].join('');
}

function buildBlockPath(column: number, row: number): string {
  // Any irregular function of the position avoids a visible repeat.
  const layoutIndex = (Math.abs(column * 31 + row * 17 + column * row) % 13) % BUILDING_LAYOUTS.length;
  return buildMoveCommand(column, row) + BUILDING_LAYOUTS[layoutIndex];
}

/** Paths in the coordinates of the street grid, which `transform` maps to the artwork. */
export const STREET_GRID = {
  transform: 'translate(90 177) rotate(-13)',
  buildings: COLUMNS.flatMap((column) => ROWS.map((row) => buildBlockPath(column, row))).join(''),
  streets: buildStreetPath(1),
  avenues: buildStreetPath(AVENUE_INTERVAL),
  parks: PARKS.map(({ column, row, columnCount, rowCount }) => {
    const width = columnCount * BLOCK_SIZE;
    return `${buildMoveCommand(column, row)}h${width}v${rowCount * BLOCK_SIZE}h${-width}z`;
  }).join(''),
};

export const BOULEVARD_PATH = 'M330 169L-180 -144';
export const RIVER_BANK_PATH = `M460 244C420 240 380 237 346 240${RIVERSIDE_CURVES}C70 307 40 307 0 319S-110 352 -200 340S-380 270 -520 290`;
export const ROUTE_PATH =
  'M100 222L91.3 182.8Q90 177 95.8 175.7L153.2 162.3Q159 161 160.3 166.8L164.3 184L204.5 174.8' +
  `Q210.3 173.5 209 167.7L206.3 156.3Q205 150.5 210.8 149.2L274 134.5L325 166Q330 169 331.3 174.8L346 240${RIVERSIDE_CURVES}Q121.3 313 120.2 308L109 259`;

export const ROUTE_MARKERS: { kind: CheckpointIconKind; x: number; y: number }[] = [
  { kind: 'start', x: 100, y: 222 },
  { kind: 'numbered', x: 166, y: 183 },
  { kind: 'numbered', x: 277, y: 137 },
  { kind: 'numbered', x: 340, y: 240 },
  { kind: 'numbered', x: 208, y: 301 },
  { kind: 'finish', x: 109, y: 259 },
];
