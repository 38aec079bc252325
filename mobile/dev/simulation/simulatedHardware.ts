import type { DevControls } from '@/dev/controls';
import type { Services } from '@/services/types';

import { browserVideoPlayback } from './browserVideoPlayback';
import { createSimulatedCamera } from './simulatedCamera';
import { createSimulatedLocation } from './simulatedLocation';
import { createSimulatedTurn } from './simulatedTurn';

type Hardware = Pick<Services, 'camera' | 'motion' | 'location' | 'keepAwake' | 'videoPlayback'>;

/** Creates the browser's stand-ins for the phone's camera, sensors and screen. */
export function createSimulatedHardware(controls: DevControls): Hardware {
  const turn = createSimulatedTurn(controls);
  return {
    camera: createSimulatedCamera(controls, turn),
    motion: turn.motion,
    location: createSimulatedLocation(controls),
    keepAwake: { acquireLock: () => () => undefined },
    videoPlayback: browserVideoPlayback,
  };
}
