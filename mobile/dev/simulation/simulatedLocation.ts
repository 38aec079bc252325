import type { DevControls } from '@/dev/controls';
import type { LocationService } from '@/services/location/types';

import { createSimulatedPermission } from './simulatedPermission';

export function createSimulatedLocation(controls: DevControls): LocationService {
  return {
    permission: createSimulatedPermission(controls, 'locationPermission'),
    subscribe(onFix) {
      function emitFix(): void {
        const { position, gpsAccuracyM } = controls.getState();
        if (gpsAccuracyM !== null) onFix({ position, accuracyM: gpsAccuracyM });
      }
      emitFix();
      return controls.subscribe(emitFix);
    },
  };
}
