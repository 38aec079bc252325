import { useEffect, useEffectEvent, useState } from 'react';

import type { OrientationSample } from '@/domain/orientation';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

/** Calls `onSample` for each sensor sample while the screen is visible, without a re-render. */
export function useOrientation(onSample: (sample: OrientationSample) => void): void {
  const { motion } = useServices();
  const isVisible = useIsScreenVisible();
  const handleSample = useEffectEvent(onSample);

  useEffect(
    () => (isVisible ? motion.subscribe((sample) => handleSample(sample)) : undefined),
    [isVisible, motion],
  );
}

/** Undefined until the system has answered. */
export function useHasCompass(): boolean | undefined {
  const { motion } = useServices();
  const [hasCompass, setHasCompass] = useState<boolean>();
  useEffect(() => void motion.isAvailable().then(setHasCompass), [motion]);
  return hasCompass;
}
