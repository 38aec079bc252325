import { useEffect, useState } from 'react';

import { useIsScreenOnTop } from '@/app/navigation';

import { useServices } from './useServices';

/** Whether the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { foreground } = useServices();
  const isOnTop = useIsScreenOnTop();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => foreground.subscribe(setIsInForeground), [foreground]);
  return isOnTop && isInForeground;
}
