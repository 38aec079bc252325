export { goBack, openTab, popScreen, pushScreen, replaceScreen } from './navigationStore';
export type { RecordingTarget, ScreenParams, TabParams } from './routes';
export { useIsScreenOnTop, useIsTabScreen } from './screenContext';
export { confirmDiscard, useBackInterceptor, useUnsavedGuard } from './useBackInterceptor';
