import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, isRequestError } from '@/services/api/errors';

import type { AppData } from '../appData';
import type { Profile } from '../profile';

const FAILURE_DELAY_S = 15;

export type TaskFunction = (profile: Profile, appData: AppData) => Promise<void>;

export type TaskState = {
  isRunning: boolean;
  /** What ended the latest run, when it failed. */
  error?: unknown;
};

/** Background work that needs the server. It finds what to do in the stored state. */
export type Task = {
  store: StoreApi<TaskState>;
  /** Runs now, or once more after the current run. Does nothing offline, and never rejects. */
  run(): Promise<void>;
  /** Like `run`, but leaves a failed task to wait for its retry. */
  runUnlessFailed(): void;
  /** Runs when the interval, or the delay after a failure, has passed. */
  runIfDue(): void;
};

export function createTask(appData: AppData, execute: TaskFunction, intervalS: number): Task {
  const store = createStore<TaskState>(() => ({ isRunning: false }));
  const getTimeS = (): number => appData.services.clock.now().getTime() / 1000;
  let activeRun = Promise.resolve();
  let isRunRequested = false;
  let lastRunTimeS = 0;
  let delayS = 0;

  async function executeOnce(): Promise<void> {
    const profile = appData.activeProfile.getState();
    try {
      await execute(profile, appData);
      store.setState({ error: undefined });
      delayS = intervalS;
    } catch (error) {
      if (profile.signal.aborted) return;
      if (!isRequestError(error)) console.warn(`Task ${execute.name} failed.`, error);
      store.setState({ error });
      delayS = (error instanceof ApiError && error.retryAfterS) || FAILURE_DELAY_S;
    }
    lastRunTimeS = getTimeS();
  }

  async function executeRequestedRuns(): Promise<void> {
    store.setState({ isRunning: true });
    while (isRunRequested && appData.connectivity.getState().isOnline) {
      isRunRequested = false;
      await executeOnce();
    }
    store.setState({ isRunning: false });
  }

  function run(): Promise<void> {
    isRunRequested = true;
    if (!store.getState().isRunning) activeRun = executeRequestedRuns();
    return activeRun;
  }

  return {
    store,
    run,
    runUnlessFailed() {
      if (!store.getState().error) void run();
    },
    runIfDue() {
      // The absolute value keeps the task running after the phone's clock is set back.
      const isDue = Math.abs(getTimeS() - lastRunTimeS) >= delayS;
      if (isDue && !store.getState().isRunning) void run();
    },
  };
}
