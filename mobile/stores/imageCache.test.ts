import { interceptRequests, startHeadlessApp } from '@/testing/headlessApp';

import { getImagePath } from './storageLayout';

async function downloadPanorama(bytes) {
  const { profile, services } = await startHeadlessApp();
  interceptRequests(services, /panorama$/, () => new Response(new Uint8Array(bytes)));
  await Promise.allSettled([profile.images.load('measurement', 'panorama')]);
  return services.files.getInfo(getImagePath('measurement', 'panorama'));
}

test('a complete image is stored', async () => {
  expect(await downloadPanorama([0xff, 0xd8, 0xff, 0xd9])).toMatchObject({ sizeBytes: 4 });
});

test('a truncated image is not stored', async () => {
  expect(await downloadPanorama([0xff, 0xd8, 0xff])).toBeUndefined();
});
