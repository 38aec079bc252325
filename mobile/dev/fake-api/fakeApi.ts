import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { CompartmentLookup, PriceRegion, SyncResponse, User } from '@/types/api';

import { createSampleId, createSamplePriceSet } from '../scenarios/sampleRecords';
import { createAccountRoutes } from './accountRoutes';
import { createMeasurementRoutes, type MeasurementRouteOptions } from './measurementRoutes';

/** Creates an API with one user, canned answers and no storage. */
export function createFakeApi(options: MeasurementRouteOptions): { app: Hono; user: User } {
  const getTimestamp = (): string => options.clock.now().toISOString();
  const user: User = {
    id: createSampleId(),
    email: null,
    plan: 'free',
    freeUsed: 0,
    locale: 'en',
    createdAt: getTimestamp(),
  };

  const app = new Hono()
    .use(cors({ origin: '*', exposeHeaders: ['*'] }))
    .route('/', createAccountRoutes(user))
    .route('/', createMeasurementRoutes(user, options))
    .put('/sync', (context) =>
      context.json({
        since: getTimestamp(),
        hasMore: false,
        records: { points: [], measurements: [], stands: [], offers: [] },
        missingPanoramaIds: [],
      } satisfies SyncResponse),
    )
    .get('/prices', (context) => {
      const region = (context.req.query('region') ?? 'FI') as PriceRegion;
      return context.json(createSamplePriceSet({ region }));
    })
    .get('/compartments', (context) =>
      context.json({
        compartments: [],
        fetchedAt: getTimestamp(),
        isStale: false,
      } satisfies CompartmentLookup),
    )
    .notFound((context) => context.json({ errorCode: 'not_found', message: 'Not found.' }, 404));

  return { app, user };
}
