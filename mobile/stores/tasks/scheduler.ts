import { shallow } from 'zustand/vanilla/shallow';

import { subscribeToEvents } from '@/services/api/eventStream';
import type { Unsubscribe } from '@/services/types';
import type { ServerEvent } from '@/types/api';

import type { AppData } from '../appData';
import type { Profile } from '../profile';
import { subscribeToRecords } from '../recordCollections';
import { combineSubscriptions } from './combineSubscriptions';
import { countUnsentChanges } from './outgoingChanges';
import type { Tasks } from './tasks';

const TICK_INTERVAL_MS = 1_000;

function handleServerEvent(profile: Profile, tasks: Tasks, event: ServerEvent): void {
  switch (event.type) {
    case 'measurement':
      if (event.measurementId && event.step) {
        profile.progress.setState({ [event.measurementId]: { step: event.step } });
      }
      if (event.status !== 'analysing') void tasks.analyses.run();
      break;
    case 'user':
      void tasks.user.run();
      break;
    // Changes made before the socket was ready produced no event on it.
    case 'ready':
    case 'sync':
      void tasks.sync.run();
  }
}

function subscribeToLocalChanges(appData: AppData, profile: Profile, tasks: Tasks): Unsubscribe {
  const { points, measurements, properties } = profile;
  return combineSubscriptions([
    measurements.store.subscribe(() => {
      tasks.uploads.runUnlessFailed();
      tasks.analyses.runUnlessFailed();
      tasks.acknowledgements.runUnlessFailed();
      tasks.recalculations.runUnlessFailed();
      tasks.measurementDeletions.runUnlessFailed();
    }),
    points.store.subscribe(tasks.pointAssignments.runUnlessFailed),
    properties.index.store.subscribe(tasks.pointAssignments.runUnlessFailed),
    points.store.subscribe(tasks.prices.runUnlessFailed),
    subscribeToRecords(profile, () => {
      if (countUnsentChanges(profile) > 0) tasks.sync.runUnlessFailed();
    }),
    appData.session.store.subscribe(({ user }, previous) => {
      if (user?.plan !== previous.user?.plan) void tasks.sync.run();
    }),
    appData.settings.store.subscribe(({ locale }, previous) => {
      if (locale !== previous.locale) void tasks.account.run();
    }),
  ]);
}

/** Runs every task now, and then on local changes, on server events and at its interval. */
function scheduleTasks(appData: AppData, tasks: Tasks): Unsubscribe {
  const profile = appData.activeProfile.getState();
  const allTasks = Object.values(tasks);
  const timer = setInterval(() => allTasks.forEach((task) => task.runIfDue()), TICK_INTERVAL_MS);
  allTasks.forEach((task) => void task.run());
  return combineSubscriptions([
    () => clearInterval(timer),
    subscribeToLocalChanges(appData, profile, tasks),
    subscribeToEvents(appData.services, profile.api, {
      onEvent: (event) => handleServerEvent(profile, tasks, event),
      onUnauthorized: () => void tasks.user.run(),
    }),
  ]);
}

/**
 * Schedules the tasks while the app is online and in the foreground, and anew for each profile.
 * A run that has begun continues in the background for as long as the system lets it.
 */
export function startScheduler(appData: AppData, tasks: Tasks): Unsubscribe {
  const { services, connectivity, activeProfile } = appData;
  let cancelSchedule: Unsubscribe | undefined;

  function restartSchedule(): void {
    const { isOnline, isForeground } = connectivity.getState();
    cancelSchedule?.();
    cancelSchedule = isOnline && isForeground ? scheduleTasks(appData, tasks) : undefined;
  }

  const stopScheduler = combineSubscriptions([
    services.network.subscribe((isOnline) => connectivity.setState({ isOnline })),
    services.foreground.subscribe((isForeground) => connectivity.setState({ isForeground })),
    connectivity.subscribe((state, previous) => {
      if (!shallow(state, previous)) restartSchedule();
    }),
    activeProfile.subscribe(restartSchedule),
    () => cancelSchedule?.(),
  ]);
  restartSchedule();
  return stopScheduler;
}
