import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { RecordingState } from '@/domain/recording/stateMachine';

import type { RecordingStore } from '../recordingSession';

/** Mirrors a number from `store` in a shared value, so that it animates without a re-render. */
export function useSharedSelection(
  store: RecordingStore,
  selectValue: (state: RecordingState) => number,
): SharedValue<number> {
  const sharedValue = useSharedValue(selectValue(store.getState()));
  useEffect(
    () => store.subscribe((state) => sharedValue.set(selectValue(state))),
    [selectValue, sharedValue, store],
  );
  return sharedValue;
}
