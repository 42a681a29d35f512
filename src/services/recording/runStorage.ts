/** The storage format of runs, which docs/recording.md describes. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordedPoint } from '../../domain/fix';
import type { RunTarget } from '../../domain/runTarget';
import { MAX_ACCURACY_M } from '../../domain/trackFilter';
import type { QueuedAction } from '../../stores/runStore';
import type { LocalRun, RunKey, RunRecord, StoredRun } from './localRun';

// A release that changes the format increments the version and migrates the keys of the previous one.
const FORMAT_VERSION = 1;
const RUN_KEY_PREFIX = `run:v${FORMAT_VERSION}:`;
const ACTIONS_KEY = `run-actions:v${FORMAT_VERSION}`;
// Android cannot read back a value above about 2 MB, and each append rewrites the last chunk.
const CHUNK_POINT_COUNT = 100;

type PointTuple = [timeMs: number, lat: number, lon: number, accuracyM: number, mockedFlag: number];

function encodePoint({ timeMs, lat, lon, accuracyM, isMocked }: RecordedPoint): PointTuple {
  return [timeMs, lat, lon, accuracyM, Number(isMocked)];
}

function decodePoint([timeMs, lat, lon, accuracyM, mockedFlag]: PointTuple): RecordedPoint {
  return { timeMs, lat, lon, accuracyM, isMocked: mockedFlag === 1 };
}

function buildStorageKey({ userId, id }: RunKey, suffix: string): string {
  return `${RUN_KEY_PREFIX}${userId}:${id}:${suffix}`;
}

function parseStorageKey(storageKey: string): RunKey {
  const [userId = '', id = ''] = storageKey.slice(RUN_KEY_PREFIX.length).split(':');
  return { userId, id };
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Resolves to null for an absent or corrupt value, so that one value cannot block the rest. Rejects on a read error. */
async function readValue<Value>(storageKey: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(storageKey);
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    console.warn(`The value of key=${storageKey} is not valid JSON and was skipped`);
    return null;
  }
}

async function readPoints(runKey: RunKey): Promise<RecordedPoint[]> {
  const keyPrefix = buildStorageKey(runKey, 'points:');
  const chunkIndexes = (await listStorageKeys(keyPrefix)).map((key) => Number(key.slice(keyPrefix.length)));
  // iOS drops the key of a value that it cannot read, so the indexes can have gaps.
  const chunkCount = Math.max(-1, ...chunkIndexes) + 1;
  const points: RecordedPoint[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const tuples = await readValue<PointTuple[]>(buildStorageKey(runKey, `points:${chunkIndex}`));
    // Later points must keep their indexes, so a lost chunk becomes points that are too inaccurate to count.
    const fillerTuple: PointTuple = [points.at(-1)?.timeMs ?? 0, 0, 0, MAX_ACCURACY_M + 1, 0];
    points.push(...(tuples ?? Array<PointTuple>(CHUNK_POINT_COUNT).fill(fillerTuple)).map(decodePoint));
  }
  return points;
}

/** Reads the runs of every account, oldest first, and removes the keys that have no valid record. */
export async function readRuns(): Promise<StoredRun[]> {
  const storageKeys = await listStorageKeys(RUN_KEY_PREFIX);
  const recordKeys = storageKeys.filter((key) => key.endsWith(':record'));
  const runs: StoredRun[] = [];
  for (const runKey of recordKeys.map(parseStorageKey)) {
    const record = await readValue<RunRecord>(buildStorageKey(runKey, 'record'));
    const target = await readValue<RunTarget>(buildStorageKey(runKey, 'target'));
    if (record) runs.push({ ...runKey, record, target: target ?? { kind: 'free' }, points: await readPoints(runKey) });
  }

  const orphanKeys = storageKeys.filter((key) => !runs.some((run) => key.startsWith(buildStorageKey(run, ''))));
  if (orphanKeys.length > 0) await AsyncStorage.multiRemove(orphanKeys);
  return runs.sort((first, second) => first.record.startedAtMs - second.record.startedAtMs);
}

/** Writes what differs from `run.saved`. multiSet is not atomic on iOS, so the record is a separate, last write. */
export async function writeRunChanges(run: LocalRun): Promise<void> {
  const { target, record, points, saved } = run;
  const pointCount = points.length;

  if (target !== saved.target) await AsyncStorage.setItem(buildStorageKey(run, 'target'), JSON.stringify(target));
  let writtenCount = saved.pointCount;
  while (writtenCount < pointCount) {
    const chunkIndex = Math.floor(writtenCount / CHUNK_POINT_COUNT);
    writtenCount = Math.min((chunkIndex + 1) * CHUNK_POINT_COUNT, pointCount);
    const tuples = points.slice(chunkIndex * CHUNK_POINT_COUNT, writtenCount).map(encodePoint);
    await AsyncStorage.setItem(buildStorageKey(run, `points:${chunkIndex}`), JSON.stringify(tuples));
  }
  if (record !== saved.record) await AsyncStorage.setItem(buildStorageKey(run, 'record'), JSON.stringify(record));
  // Expired points go only after the record holds the figures that replace them.
  if (pointCount < saved.pointCount) await deleteKeys(buildStorageKey(run, 'points:'));

  run.saved = { target, record, pointCount };
}

async function deleteKeys(prefix: string): Promise<void> {
  const storageKeys = await listStorageKeys(prefix);
  // multiRemove throws on an empty array.
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
}

/** Removes the record first, so that an interruption cannot leave a run with part of its points. */
export async function deleteStoredRun(runKey: RunKey): Promise<void> {
  await AsyncStorage.removeItem(buildStorageKey(runKey, 'record'));
  await deleteKeys(buildStorageKey(runKey, ''));
}

export async function readActions(): Promise<QueuedAction[]> {
  return (await readValue<QueuedAction[]>(ACTIONS_KEY)) ?? [];
}

export async function writeActions(actions: QueuedAction[]): Promise<void> {
  if (actions.length === 0) await AsyncStorage.removeItem(ACTIONS_KEY);
  else await AsyncStorage.setItem(ACTIONS_KEY, JSON.stringify(actions));
}
