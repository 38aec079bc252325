import type * as navigation from '@/app/navigation';

import type { DevControls, DevControlState } from '../controls';

/** What an end-to-end test gives the page before it loads. */
export type LaunchOptions = {
  apiUrl: string;
  /** The system's text size setting. The test scales the text itself, with a style sheet. */
  fontScale?: number;
  /** Applied on the first load only, so that a reload is a restart of the app. */
  controls: Partial<DevControlState>;
};

/** What the page offers an end-to-end test. */
export type AutomationApi = {
  controls: DevControls;
  navigation: Pick<typeof navigation, 'openTab' | 'pushScreen'>;
  listFiles(): Promise<string[]>;
};

declare global {
  interface Window {
    hahloLaunchOptions?: LaunchOptions;
    /** Returns the `Seed` of the first load as JSON. Present with `hahloLaunchOptions`. */
    readHahloSeed(): Promise<string>;
    hahlo: AutomationApi;
  }
}
