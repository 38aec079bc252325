import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import type { ScreenParams, TabParams } from '@/app/navigation/routes';
import type { LaunchOptions } from '@/dev/browser/automation';
import type { DevControlState } from '@/dev/controls';
import { createScenario, type ScenarioName } from '@/dev/scenarios/scenarios';
import type { Seed } from '@/dev/scenarios/seed';
import type { Locale } from '@/types/api';

import { listInaccessibleControls, listLowContrastTexts } from './accessibility';
import { instance } from './instance';
import { emulatePhone, getPhone } from './phone';
import { recordTurn } from './recording';
import { createSession, type AccountOptions } from './server';
import { listTextDefects } from './textLayout';
import { translateKey } from './translation';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const START_TIMEOUT_MS = 120_000;

export type OpenOptions = {
  /** `empty` by default. */
  scenario?: ScenarioName;
  /** Replaces the scenario's fields. Settings are merged. */
  seed?: Seed;
  /** Creates this user on the server and starts with its session. */
  account?: AccountOptions;
  /** The browser's language by default. */
  locale?: Locale;
  controls?: Partial<DevControlState>;
  tab?: keyof TabParams;
  screen?: { name: keyof ScreenParams; params?: ScreenParams[keyof ScreenParams] };
};

/** Drives the dev entry in one browser context, which stands for one phone. */
export class AppDriver {
  /** Texts that the user wrote and that are too long for a capture to show whole. */
  longUserTexts: string[] = [];

  constructor(
    readonly page: Page,
    private locale: Locale,
  ) {}

  /** Starts the app on new storage, and returns the seed with the scenario's record IDs. */
  async open({
    scenario = 'empty',
    account,
    controls = {},
    tab,
    screen,
    ...options
  }: OpenOptions = {}) {
    this.locale = options.locale ?? this.locale;
    const scenarioSeed = createScenario(scenario);
    const seed = {
      points: [],
      measurements: [],
      ...scenarioSeed,
      ...(account && (await createSession(account))),
      ...options.seed,
      settings: { locale: this.locale, ...scenarioSeed.settings, ...options.seed?.settings },
    } satisfies Seed;
    // The page asks for the seed once, so a large one does not slow later starts.
    await this.page.exposeFunction('readHahloSeed', () => JSON.stringify(seed));
    await this.page.addInitScript(
      (launchOptions: LaunchOptions) => (window.hahloLaunchOptions = launchOptions),
      { apiUrl: instance.apiUrl, controls, fontScale: getPhone().fontScale },
    );
    await emulatePhone(this.page);
    await this.page.goto('/');
    await this.waitForStart();
    if (tab) await this.openTab(tab);
    if (screen) await this.openScreen(screen.name, screen.params);
    return seed;
  }

  /** Kills the app and starts it again on the same storage. */
  async restart() {
    await this.page.reload();
    await this.waitForStart();
  }

  setControls(controls: Partial<DevControlState>) {
    return this.page.evaluate((state) => window.hahlo.controls.setState(state), controls);
  }

  openTab<Name extends keyof TabParams>(name: Name, params?: TabParams[Name]) {
    return this.page.evaluate((route) => window.hahlo.navigation.openTab(...route), [name, params]);
  }

  openScreen<Name extends keyof ScreenParams>(name: Name, params?: ScreenParams[Name]) {
    return this.page.evaluate(
      (route) => window.hahlo.navigation.pushScreen(...route),
      [name, params],
    );
  }

  /** Records and saves a full turn, starting on Measure. */
  recordTurn() {
    return recordTurn(this);
  }

  /** Returns the path of every file that the app keeps. */
  listFiles() {
    return this.page.evaluate(() => window.hahlo.listFiles());
  }

  /** Returns the app's text for a key such as `common:actions.save`. */
  t = (key: string, values?: Record<string, unknown>) => translateKey(this.locale, key, values);

  /** Finds the button whose name is the text of `key`. */
  getButton(key: string, values?: Record<string, unknown>) {
    return this.page.getByRole('button', { name: this.t(key, values), exact: true });
  }

  /** Finds the visible element whose text is that of `key`. */
  getText(key: string, values?: Record<string, unknown>) {
    return this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  /** Saves the screen as screenshots/<project>/<name>.png, and checks its controls and text. */
  async capture(name: string) {
    const { project } = test.info();
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    });
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`),
      animations: 'disabled',
    });
    const defects = await Promise.all([
      listInaccessibleControls(this.page),
      listLowContrastTexts(this.page),
      listTextDefects(this.page, this.longUserTexts),
    ]);
    expect.soft(defects.flat(), `defects of ${name}`).toEqual([]);
  }

  private async waitForStart() {
    // The app renders its first button once its storage and fonts have loaded.
    await this.page
      .locator('[role=button]')
      .first()
      .waitFor({ state: 'attached', timeout: START_TIMEOUT_MS });
  }
}
