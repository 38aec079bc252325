import type { PropsWithChildren, ReactElement } from 'react';

import { onDarkColors } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useTheme';

/** Gives its children white text and accent actions, for a dark surface behind them. */
export function OnDark({ children }: PropsWithChildren): ReactElement {
  return <ColorsContext value={onDarkColors}>{children}</ColorsContext>;
}
