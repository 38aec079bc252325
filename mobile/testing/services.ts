import type { Services } from '@/services/types';

import { createDataServices } from './dataServices';
import { createFakeHardware } from './fakeHardware';

/** Creates in-memory services. They start offline: `services.network.set(true)` connects them. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return {
    ...createDataServices(),
    ...createFakeHardware(),
    haptics: { play: jest.fn() },
    ...overrides,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
