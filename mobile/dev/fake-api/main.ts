import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { serve } from '@hono/node-server';

import { DEV_API_PORT } from '../apiUrl';
import { FAKE_SIGN_IN_CODE } from './accountRoutes';
import { createFakeApi } from './fakeApi';

const { app } = createFakeApi({
  clock: { now: () => new Date() },
  analysisDurationMs: 9_000,
  readImage: (kind) => readFile(path.join(__dirname, `../scenarios/samples/pine/${kind}.jpg`)),
});

serve({ fetch: app.fetch, port: Number(process.env.PORT ?? DEV_API_PORT) }, ({ port }) =>
  console.log(`The fake API listens on port ${port}. Its sign-in code is ${FAKE_SIGN_IN_CODE}.`),
);
