import type { ComponentType } from 'react';
import { Dimensions } from 'react-native';

import { openTab, pushScreen } from '@/app/navigation';

import { getDevApiUrl } from '../apiUrl';
import { createDevControls, type DevControls, type DevControlState } from '../controls';
import { DevApp } from '../DevApp';
import { DevPanelOverlay } from '../panel/DevPanelOverlay';
import { SAMPLE_FILES } from '../scenarios/sampleAssets';
import { seedAppData, type Seed } from '../scenarios/seed';
import type { AutomationApi } from './automation';
import { createBrowserServices } from './browserServices';
import { listBrowserFiles } from './browserStorage';
import { DesktopFrame } from './DesktopFrame';
import { createStallableServices } from './stallableServices';

const CONTROLS_KEY = 'hahlo.controls';
const DESKTOP_MIN_WIDTH = 800;

/** Keeps `controls` over a reload, and equal between the panel's window and the app's frame. */
function persistControls(controls: DevControls): void {
  const loadControls = (): void =>
    controls.setState(JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}') as DevControlState);
  loadControls();
  window.addEventListener('storage', loadControls);
  controls.subscribe((state) => localStorage.setItem(CONTROLS_KEY, JSON.stringify(state)));
}

/** React Native for Web reports a font scale of 1, and its `Dimensions.set` throws in a browser. */
function reportFontScale(fontScale: number): void {
  const assignFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  assignFontScale();
  Dimensions.addEventListener('change', assignFontScale);
}

/** Creates the app with stand-ins for all hardware. End-to-end tests get it without the panel. */
export function createBrowserRoot(): ComponentType {
  const launchOptions = window.hahloLaunchOptions;
  const isFirstLoad = localStorage.getItem(CONTROLS_KEY) === null;
  const isDesktop = !launchOptions && window.innerWidth >= DESKTOP_MIN_WIDTH;
  const hasPanelOverlay = !launchOptions && window.frameElement === null;
  const controls = createDevControls();
  persistControls(controls);
  if (launchOptions?.fontScale) reportFontScale(launchOptions.fontScale);
  const apiUrl = launchOptions?.apiUrl ?? getDevApiUrl(window.location.host);
  const services = createStallableServices(createBrowserServices(apiUrl, controls), controls);
  window.hahlo = {
    controls,
    navigation: { openTab, pushScreen },
    listFiles: listBrowserFiles,
  } satisfies AutomationApi;

  async function applyLaunchOptions(): Promise<void> {
    if (!launchOptions || !isFirstLoad) return;
    await seedAppData(services, JSON.parse(await window.readHahloSeed()) as Seed, SAMPLE_FILES);
    controls.setState(launchOptions.controls);
  }

  const preparation = applyLaunchOptions();
  return function BrowserRoot() {
    if (isDesktop) return <DesktopFrame controls={controls} />;
    return (
      <>
        <DevApp services={services} controls={controls} preparation={preparation} />
        {hasPanelOverlay && <DevPanelOverlay controls={controls} hasSimulatedHardware />}
      </>
    );
  };
}
