import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ScreenParams, TabParams } from './routes';

export type ScreenName = keyof ScreenParams;
export type TabName = keyof TabParams;

/** A screen's name, followed by its parameters if it has any. */
type ScreenArguments = {
  [Name in ScreenName]: ScreenParams[Name] extends undefined
    ? [name: Name]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export type StackEntry = { key: number; name: ScreenName; params: ScreenParams[ScreenName] };
export type TabRequest = { key: number; name: TabName; params: TabParams[TabName] };

type NavigationState = {
  /** The screens above the tabs; the last one is on top. */
  stack: StackEntry[];
  /** The latest `openTab` call. */
  tabRequest?: TabRequest;
  /** Replaces Back on the top screen. */
  backInterceptor?: () => void;
};

export const useNavigationStore = create<NavigationState>(() => ({ stack: [] }));

let nextKey = 0;

function updateStack(update: (stack: StackEntry[]) => StackEntry[]): void {
  Keyboard.dismiss();
  useNavigationStore.setState(({ stack }) => ({ stack: update(stack) }));
}

/** Opens a screen. A repeated call for the screen on top, as from a double tap, does nothing. */
export function pushScreen(...[name, params]: ScreenArguments): void {
  const topEntry = useNavigationStore.getState().stack.at(-1);
  if (topEntry?.name === name && shallow(topEntry.params, params)) return;
  updateStack((stack) => [...stack, { key: nextKey++, name, params }]);
}

export function replaceScreen(...[name, params]: ScreenArguments): void {
  updateStack((stack) => [...stack.slice(0, -1), { key: nextKey++, name, params }]);
}

/** Closes the top screen without running its back interceptor. */
export function popScreen(): void {
  updateStack((stack) => stack.slice(0, -1));
}

/** Acts as the Back button: runs the top screen's interceptor, or closes the screen. */
export function goBack(): void {
  const { backInterceptor = popScreen } = useNavigationStore.getState();
  backInterceptor();
}

/** Closes every screen and shows a tab. With `params`, the tab is remounted with them as props. */
export function openTab<Name extends TabName>(name: Name, params?: TabParams[Name]): void {
  Keyboard.dismiss();
  useNavigationStore.setState({ stack: [], tabRequest: { key: nextKey++, name, params } });
}

export function resetNavigation(): void {
  useNavigationStore.setState(useNavigationStore.getInitialState(), true);
}
