import type { ClockAdapter } from '../../adapters/clock/types';
import type { QueuedAction, RunStore } from '../../stores/runStore';
import type { SessionStore } from '../../stores/sessionStore';
import { createTaskQueue } from './asyncTasks';
import { isActiveRun, type LocalRun, restoreLocalRun } from './localRun';
import { deleteStoredRun, readActions, readRuns, writeActions, writeRunChanges } from './runStorage';
import { publishRuns } from './runViews';

export const STORAGE_RETRY_DELAY_MS = 5000;

/** Holds the runs and queued actions of every account in memory, and mirrors them to storage and the run store. */
export interface RunRepository {
  /** Reads storage once. After a rejection, the next call reads again. */
  loadRuns(): Promise<void>;
  /** Oldest first. */
  getRuns(): LocalRun[];
  getActiveRun(): LocalRun | undefined;
  findRun(runId: string): LocalRun | undefined;
  addRun(run: LocalRun): void;
  removeRun(run: LocalRun): void;
  /** Removes `run` only after `replacement` has been written. Rejects when that write fails. */
  replaceRun(run: LocalRun, replacement: LocalRun): Promise<void>;
  getActions(): QueuedAction[];
  /** A run has at most one queued action. Null removes it. */
  setAction(runId: string, action: QueuedAction | null): void;
  /** Publishes and writes every change. A failed write sets `hasStorageError`, and is repeated until it succeeds. */
  saveChanges(): Promise<void>;
}

export function createRunRepository(store: RunStore, sessionStore: SessionStore, clock: ClockAdapter): RunRepository {
  const enqueueTask = createTaskQueue();
  const removedRuns = new Set<LocalRun>();
  let isLoaded = false;
  let runs: LocalRun[] = [];
  let actions: QueuedAction[] = [];
  let savedActions = actions;
  let cancelRetry: (() => void) | undefined;

  function publishState(): void {
    if (isLoaded) publishRuns(store, sessionStore.getState().userId, runs, actions);
  }

  function setStorageError(hasStorageError: boolean): void {
    if (store.getState().hasStorageError !== hasStorageError) store.setState({ hasStorageError });
  }

  function removeRun(run: LocalRun): void {
    runs = runs.filter((candidate) => candidate !== run);
    removedRuns.add(run);
  }

  async function readStorage(): Promise<void> {
    if (isLoaded) return;
    try {
      actions = savedActions = await readActions();
      runs = (await readRuns()).map(restoreLocalRun);
      isLoaded = true;
    } finally {
      setStorageError(!isLoaded);
    }
    // The process can die between queueing a discard and deleting its run.
    runs.filter((run) => actions.some(({ type, runId }) => type === 'discard' && runId === run.id)).forEach(removeRun);
    publishState();
  }

  async function writeChangedActions(): Promise<void> {
    const currentActions = actions;
    if (currentActions !== savedActions) await writeActions(currentActions);
    savedActions = currentActions;
  }

  async function deleteRemovedRun(run: LocalRun): Promise<void> {
    await deleteStoredRun(run);
    removedRuns.delete(run);
  }

  /** Each write is attempted even when another fails, because a deletion can free the space that the rest need. */
  async function writeStorage(): Promise<void> {
    const results = [
      ...(await Promise.allSettled([writeChangedActions(), ...runs.map(writeRunChanges)])),
      ...(await Promise.allSettled([...removedRuns].map(deleteRemovedRun))),
    ];
    const hasFailure = results.some((result) => result.status === 'rejected');
    setStorageError(hasFailure);
    cancelRetry?.();
    if (hasFailure) cancelRetry = clock.scheduleCallback(() => void enqueueTask(writeStorage), STORAGE_RETRY_DELAY_MS);
  }

  sessionStore.subscribe(publishState);

  return {
    async loadRuns() {
      if (!isLoaded) await enqueueTask(readStorage);
    },
    getRuns: () => runs,
    getActiveRun: () => runs.findLast(isActiveRun),
    findRun: (runId) => runs.find((run) => run.id === runId),
    addRun(run) {
      runs = [...runs, run];
    },
    removeRun,
    async replaceRun(run, replacement) {
      await enqueueTask(() => writeRunChanges(replacement));
      runs = runs.map((candidate) => (candidate === run ? replacement : candidate));
      removedRuns.add(run);
    },
    getActions: () => actions,
    setAction(runId, action) {
      const otherActions = actions.filter((candidate) => candidate.runId !== runId);
      actions = action ? [...otherActions, action] : otherActions;
    },
    saveChanges() {
      publishState();
      return enqueueTask(writeStorage);
    },
  };
}
