import { Hono } from 'hono';

import type { Services } from '@/services/types';
import type { ImageKind } from '@/stores/storageLayout';
import type { AnalysisStep, Correction, MeasurementState, StandResult, User } from '@/types/api';

import { createSampleResult } from '../scenarios/sampleResults';

const STEPS: AnalysisStep[] = ['stitching', 'detecting', 'measuring'];

export type MeasurementRouteOptions = {
  clock: Services['clock'];
  /** The time from a video's last byte to its canned result. */
  analysisDurationMs: number;
  readImage(kind: ImageKind): Promise<Uint8Array<ArrayBuffer>>;
};

/** An upload's ID is that of its measurement. */
type FakeUpload = { length?: number; offset: number; completedAtMs?: number };

export function createMeasurementRoutes(user: User, options: MeasurementRouteOptions): Hono {
  const uploads = new Map<string, FakeUpload>();
  const countedIds = new Set<string>();
  const getTimeMs = (): number => options.clock.now().getTime();

  function getState(id: string, { length, completedAtMs }: FakeUpload): MeasurementState {
    const state = { id, counted: false, retryCount: 0, videoRemoteId: length ? id : undefined };
    if (completedAtMs === undefined) return { ...state, status: length ? 'uploading' : 'queued' };
    const fraction = (getTimeMs() - completedAtMs) / options.analysisDurationMs;
    const step = STEPS[Math.floor(fraction * STEPS.length)];
    if (step) return { ...state, status: 'analysing', step };
    if (!countedIds.has(id)) user.freeUsed += 1;
    countedIds.add(id);
    return { ...state, status: 'done', counted: true, result: createSampleResult('pine') };
  }

  return (
    new Hono()
      .put('/measurements/:id', (context) => {
        const id = context.req.param('id');
        const upload = uploads.get(id) ?? { offset: 0 };
        uploads.set(id, upload);
        return context.json(getState(id, upload));
      })
      .get('/measurements/:id', (context) => {
        const id = context.req.param('id');
        const upload = uploads.get(id);
        return upload ? context.json(getState(id, upload)) : context.notFound();
      })
      .delete('/measurements/:id', (context) =>
        uploads.delete(context.req.param('id')) ? context.body(null, 204) : context.notFound(),
      )
      .put('/measurements/:id/acknowledgement', (context) => context.body(null, 204))
      .get('/measurements/:id/:kind{panorama|thumbnail}', async (context) =>
        context.body(await options.readImage(context.req.param('kind') as ImageKind)),
      )
      .post('/videos', (context) => {
        const id = atob(context.req.header('Upload-Metadata')?.split(' ')[1] ?? '');
        uploads.set(id, { length: Number(context.req.header('Upload-Length')), offset: 0 });
        return context.json({ videoRemoteId: id }, 201);
      })
      // Hono answers HEAD with the GET handler.
      .on(['GET', 'PATCH'], '/videos/:id', async (context) => {
        const upload = uploads.get(context.req.param('id'));
        if (!upload) return context.notFound();
        upload.offset += (await context.req.arrayBuffer()).byteLength;
        if (upload.offset === upload.length) upload.completedAtMs ??= getTimeMs();
        return context.body(null, 204, {
          'Upload-Offset': String(upload.offset),
          'Upload-Length': String(upload.length),
        });
      })
      // The formulas are the real server's, so only the trees change here.
      .post('/recalculations', async (context) => {
        const { result, correction } = await context.req.json<{
          result: StandResult;
          correction: Correction;
        }>();
        const trees = correction.trees.map((tree) => ({
          ...(result.trees.find(({ id }) => id === tree.id) ?? result.trees[0]),
          ...tree,
        }));
        return context.json({ ...result, trees });
      })
  );
}
