import { createContext, use } from 'react';

export const IsOnTopContext = createContext(true);
export const IsTabContext = createContext(false);

/** Whether the enclosing screen or tab is the one that the user sees. */
export function useIsScreenOnTop(): boolean {
  return use(IsOnTopContext);
}

/** Whether the tab bar is below the enclosing screen. */
export function useIsTabScreen(): boolean {
  return use(IsTabContext);
}
