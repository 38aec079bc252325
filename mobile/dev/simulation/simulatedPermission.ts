import type { DevControls } from '@/dev/controls';
import type { Permission } from '@/services/permission/types';

/** A user who accepts the system prompt, and who grants a denied permission in the settings. */
export function createSimulatedPermission(
  controls: DevControls,
  field: 'cameraPermission' | 'locationPermission',
): Permission {
  const grantPermission = (): void => controls.setState({ [field]: 'granted' });

  return {
    getStatus: async () => controls.getState()[field],
    async request() {
      if (controls.getState()[field] === 'undetermined') grantPermission();
      return controls.getState()[field];
    },
    openSettings: async () => grantPermission(),
  };
}
