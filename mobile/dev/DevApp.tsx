import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { App } from '@/app/App';
import type { Services } from '@/services/types';

import type { DevControls } from './controls';
import { SAMPLE_FILES } from './scenarios/sampleAssets';
import { createScenario } from './scenarios/scenarios';
import { eraseAppData, seedAppData } from './scenarios/seed';

type Props = {
  services: Services;
  controls: DevControls;
  /** Work on the storage that must finish before the app reads it. */
  preparation?: Promise<void>;
};

/** Mounts the app, and remounts it with new data when the panel requests a scenario. */
export function DevApp({ services, controls, preparation }: Props): ReactNode {
  const [isPrepared, setIsPrepared] = useState(!preparation);
  const requestedScenario = useStore(controls, (state) => state.requestedScenario);

  useEffect(() => {
    void preparation?.then(() => setIsPrepared(true));
  }, [preparation]);

  useEffect(() => {
    if (!requestedScenario) return;
    void eraseAppData(services)
      .then(() => seedAppData(services, createScenario(requestedScenario), SAMPLE_FILES))
      .finally(() => controls.setState({ requestedScenario: null, purchase: null }));
  }, [controls, requestedScenario, services]);

  return isPrepared && !requestedScenario ? <App services={services} /> : null;
}
