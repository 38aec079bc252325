import { ignoreNotFound } from '@/services/api/errors';
import type { MeasurementState } from '@/types/api';

import { patchMeasurement } from '../measurementStorage';
import type { Profile } from '../profile';
import { getMotionPath } from '../storageLayout';
import { processEach } from './processEach';
import { applyServerState } from './serverState';

/** Resolves to undefined when the server does not know the measurement. */
export function fetchServerState(
  profile: Profile,
  id: string,
): Promise<MeasurementState | undefined> {
  return profile.api
    .request((client) => client.GET('/measurements/{id}', { params: { path: { id } } }))
    .catch(ignoreNotFound);
}

/** Fetches the state of each running analysis. One that the server has lost is queued again. */
export function pollAnalyses(profile: Profile): Promise<void> {
  const { measurements } = profile.history.getState();
  const runningAnalyses = measurements.filter(({ status }) => status === 'analysing');
  return processEach(runningAnalyses, async ({ id }) => {
    const state = await fetchServerState(profile, id);
    if (state) await applyServerState(profile, state);
    else await patchMeasurement(profile, id, { status: 'queued' });
  });
}

/** Downloads the images of each new result, acknowledges it, and only then removes its video. */
export function acknowledgeResults(profile: Profile): Promise<void> {
  const newResults = profile.history
    .getState()
    .measurements.flatMap(({ id, status, videoPath }) =>
      status === 'done' && videoPath ? [{ id, videoPath }] : [],
    );
  return processEach(newResults, async ({ id, videoPath }) => {
    await Promise.all([profile.images.load(id, 'panorama'), profile.images.load(id, 'thumbnail')]);
    await profile.api
      .request((client) =>
        client.PUT('/measurements/{id}/acknowledgement', { params: { path: { id } } }),
      )
      .catch(ignoreNotFound);
    await profile.services.files.remove(videoPath);
    await profile.services.files.remove(getMotionPath(id));
    await patchMeasurement(profile, id, { videoPath: undefined });
  });
}
