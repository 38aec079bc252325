/** Rewrites samples/ with a running dev server's analysis of the sample recordings. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { sendRequest, type Operation } from '@/services/api/sendRequest';
import type { MotionTrack } from '@/types/api';

import { getDevApiUrl } from '../apiUrl';
import { createSampleMeasurement, createSamplePoint } from './sampleRecords';
import type { SampleName } from './sampleResults';

const server = { apiUrl: getDevApiUrl(), fetch };

async function updateSample(name: SampleName): Promise<void> {
  const recordingDirectory = path.join(__dirname, '../recordings', name);
  const outputDirectory = path.join(__dirname, 'samples', name);
  const video = await readFile(path.join(recordingDirectory, 'video.mp4'));
  const motionText = await readFile(path.join(recordingDirectory, 'motion.json'), 'utf8');
  const measurement = createSampleMeasurement(createSamplePoint(), { status: 'queued' });
  const params = { path: { id: measurement.id } };

  const { token } = await sendRequest(server, (client) => client.POST('/auth/device'));
  const callApi = <Data>(operation: Operation<Data>): Promise<Data> =>
    sendRequest(server, operation, { token });

  const body = { ...measurement, motion: JSON.parse(motionText) as MotionTrack };
  let state = await callApi((client) => client.PUT('/measurements/{id}', { params, body }));
  const header = {
    'Tus-Resumable': '1.0.0',
    'Upload-Length': video.length,
    'Upload-Metadata': `measurementId ${btoa(measurement.id)}`,
  };
  const { videoRemoteId } = await callApi((client) =>
    client.POST('/videos', { params: { header } }),
  );
  await callApi((client) =>
    client.PATCH('/videos/{id}', {
      params: {
        path: { id: videoRemoteId },
        header: { 'Tus-Resumable': '1.0.0', 'Upload-Offset': 0 },
      },
      headers: { 'Content-Type': 'application/offset+octet-stream' },
      body: name,
      bodySerializer: () => video,
    }),
  );

  while (!state.result) {
    if (state.status === 'failed') throw new Error(`Sample ${name} failed: ${state.errorCode}.`);
    await setTimeout(1000);
    state = await callApi((client) => client.GET('/measurements/{id}', { params }));
  }
  const result = { ...state.result, measurementId: undefined, valueEurHa: null, priceDate: null };
  await writeFile(
    path.join(outputDirectory, 'result.json'),
    `${JSON.stringify(result, null, 2)}\n`,
  );
  for (const kind of ['panorama', 'thumbnail'] as const) {
    const image = await callApi((client) =>
      client.GET(`/measurements/{id}/${kind}`, { params, parseAs: 'arrayBuffer' }),
    );
    await writeFile(path.join(outputDirectory, `${kind}.jpg`), new Uint8Array(image));
  }
}

void updateSample('pine').then(() => updateSample('spruce'));
