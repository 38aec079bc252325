import type { Seed } from '@/dev/scenarios/seed';

import { buildResult } from './builders';
import { interceptRequests, respondWithError, startHeadlessApp } from './headlessApp';
import { createTestServices } from './services';

/** Returns services that store `seed`, with an edit of "measurement-1" that the server rejected. */
export async function seedRejectedEdit(seed: Seed, services = createTestServices()) {
  const { actions, tasks } = await startHeadlessApp(services, seed);
  const measuredTree = { treeId: 1, heightM: 49 };
  await actions.saveCorrection('measurement-1', { trees: buildResult().trees, measuredTree });
  interceptRequests(services, /recalculations/, respondWithError(400, 'invalid_correction'));
  await tasks.recalculations.run();
  return services;
}
