import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import { createNativeServices } from '@/services/nativeServices';

import { getDevApiUrl } from './apiUrl';
import { createControlledNetwork } from './controlledNetwork';
import { createDevControls } from './controls';
import { DevApp } from './DevApp';
import { createFakeBilling } from './fakeBilling';
import { DevPanelOverlay } from './panel/DevPanelOverlay';
import { phoneFiles } from './storage/phoneFiles';

/** Creates the app with the phone's real hardware and fake billing. */
export function createPhoneRoot(): ComponentType {
  const controls = createDevControls();
  const nativeServices = createNativeServices(getDevApiUrl(Constants.expoConfig?.hostUri));
  const services = {
    ...nativeServices,
    ...createControlledNetwork(controls, nativeServices),
    files: phoneFiles,
    billing: createFakeBilling(controls),
  };

  return function PhoneRoot() {
    return (
      <>
        <DevApp services={services} controls={controls} />
        <DevPanelOverlay controls={controls} hasSimulatedHardware={false} />
      </>
    );
  };
}
