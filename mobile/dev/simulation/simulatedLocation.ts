import type { DevControls } from '@/dev/controls';
import type { LocationService } from '@/services/location/types';

import { createSimulatedPermission } from './simulatedPermission';

export function createSimulatedLocation(controls: DevControls): LocationService {
  return {
    permission: createSimulatedPermission(controls, 'locationPermission'),
    subscribe(onFix, onUnavailable) {
      function emitFix(): void {
        const { isLocationEnabled, position, gpsAccuracyM } = controls.getState();
        if (!isLocationEnabled) onUnavailable?.();
        else if (gpsAccuracyM !== null) onFix({ position, accuracyM: gpsAccuracyM });
      }
      emitFix();
      return controls.subscribe(emitFix);
    },
  };
}
