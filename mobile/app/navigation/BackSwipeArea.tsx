import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

import { goBack } from './navigationStore';

const MIN_SWIPE_DISTANCE = 60;

/** A strip in the left gutter, from which a swipe to the right goes back. */
export function BackSwipeArea(): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && translationX > MIN_SWIPE_DISTANCE) goBack();
        }),
    [],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.area} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.lg },
});
