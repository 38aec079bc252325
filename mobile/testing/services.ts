import type { Services } from '@/services/types';

import { createDataServices } from './dataServices';
import { createFakeHardware } from './fakeHardware';
import { createFakeMap } from './fakeMap';

/** Creates in-memory services. They start offline: `services.network.set(true)` connects them. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return {
    ...createDataServices(),
    ...createFakeHardware(),
    documents: { sharePdf: jest.fn(), shareFile: jest.fn() },
    deleteTemporaryFiles: jest.fn(async () => {}),
    map: createFakeMap(),
    haptics: { play: jest.fn() },
    ...overrides,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
