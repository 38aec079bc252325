import type { AppData } from '../appData';
import { refreshAccount, refreshUser } from './account';
import { sendAccountDeletions, sendMeasurementDeletions } from './deletions';
import { assignPoints } from './pointAssignment';
import { refreshPrices } from './prices';
import { recalculateResults } from './recalculation';
import { acknowledgeResults, pollAnalyses } from './results';
import { syncRecords } from './sync';
import { createTask, type Task } from './task';
import { processUploadQueue } from './uploadQueue';

const POLL_INTERVAL_S = 3;
// Server events can be lost, and a change must reach the other devices within a minute.
const SYNC_INTERVAL_S = 45;
const REFRESH_INTERVAL_S = 60 * 60;

export type Tasks = Record<
  | 'accountDeletions'
  | 'account'
  | 'user'
  | 'pointAssignments'
  | 'prices'
  | 'uploads'
  | 'analyses'
  | 'acknowledgements'
  | 'recalculations'
  | 'measurementDeletions'
  | 'sync',
  Task
>;

export function createTasks(appData: AppData): Tasks {
  return {
    accountDeletions: createTask(appData, () => sendAccountDeletions(appData), POLL_INTERVAL_S),
    account: createTask(appData, refreshAccount, REFRESH_INTERVAL_S),
    user: createTask(appData, refreshUser, REFRESH_INTERVAL_S),
    pointAssignments: createTask(appData, assignPoints, REFRESH_INTERVAL_S),
    prices: createTask(appData, refreshPrices, REFRESH_INTERVAL_S),
    uploads: createTask(appData, processUploadQueue, POLL_INTERVAL_S),
    analyses: createTask(appData, pollAnalyses, POLL_INTERVAL_S),
    acknowledgements: createTask(appData, acknowledgeResults, REFRESH_INTERVAL_S),
    recalculations: createTask(appData, recalculateResults, REFRESH_INTERVAL_S),
    measurementDeletions: createTask(appData, sendMeasurementDeletions, REFRESH_INTERVAL_S),
    sync: createTask(appData, syncRecords, SYNC_INTERVAL_S),
  };
}
