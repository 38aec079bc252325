import type { DevControls, StallableService } from '@/dev/controls';

/** Resolves once `stalledService` is not `service`. */
export async function waitWhileStalled(
  controls: DevControls,
  service: StallableService,
): Promise<void> {
  if (controls.getState().stalledService !== service) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = controls.subscribe(({ stalledService }) => {
      if (stalledService === service) return;
      unsubscribe();
      resolve();
    });
  });
}
