import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useIsScreenOnTop } from '@/app/navigation';

/** Sets the status bar's style while the enclosing screen is on top. */
export function ScreenStatusBar({ style }: { style: StatusBarStyle }): ReactElement | null {
  return useIsScreenOnTop() ? <StatusBar style={style} /> : null;
}
