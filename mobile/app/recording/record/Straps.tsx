import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { Icon, Text } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';

export const STRAP_WIDTH = 70;
/** A thumb may slide anywhere on the screen without releasing its strap. */
const MAX_SLIDE_DISTANCE = 10_000;

export type StrapSide = 'left' | 'right';

type StrapsProps = PropsWithChildren<{
  heldStraps: Record<StrapSide, boolean>;
  /** Must keep its identity, because replacing a gesture could cancel a hold. */
  onChange: (side: StrapSide, isHeld: boolean) => void;
}>;

function createHoldGesture(side: StrapSide, onChange: StrapsProps['onChange']): LongPressGesture {
  return Gesture.LongPress()
    .withTestId(`${side}-strap`)
    .minDuration(0)
    .maxDistance(MAX_SLIDE_DISTANCE)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(() => onChange(side, true))
    .onFinalize(() => onChange(side, false));
}

type StrapProps = { side: StrapSide; gesture: LongPressGesture; isHeld: boolean };

function Strap({ side, gesture, isHeld }: StrapProps): ReactElement {
  const { t } = useTranslation('record');
  const color = isHeld ? onDarkColors.onAccent : onDarkColors.text;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="strap"
        accessible
        role="switch"
        aria-label={t(`straps.${side}`)}
        aria-checked={isHeld}
        accessibilityHint={t('straps.hint')}
        style={[styles.strap, styles[side], isHeld && styles.held]}
      >
        <Icon name="finger-print" size={34} color={isHeld ? color : onDarkColors.accent} />
        <Text variant="bodyStrong" style={{ color }}>
          {t('straps.hold')}
        </Text>
      </View>
    </GestureDetector>
  );
}

/**
 * The two straps at the screen's edges, with `children` between them. They use gesture handlers
 * because React Native has a single responder, so two Pressables cannot be held together.
 */
export function Straps({ heldStraps, onChange, children }: StrapsProps): ReactElement {
  const gestures = useMemo(() => {
    const left = createHoldGesture('left', onChange);
    const right = createHoldGesture('right', onChange).simultaneousWithExternalGesture(left);
    return { left, right };
  }, [onChange]);

  return (
    <View style={styles.row}>
      <Strap side="left" gesture={gestures.left} isHeld={heldStraps.left} />
      {children}
      <Strap side="right" gesture={gestures.right} isHeld={heldStraps.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  strap: {
    width: STRAP_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.lg,
    borderWidth: 2,
    borderColor: onDarkColors.accent,
    backgroundColor: onDarkColors.overlay,
  },
  left: {
    borderLeftWidth: 0,
    borderTopRightRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  right: {
    borderRightWidth: 0,
    borderTopLeftRadius: radius.hero,
    borderBottomLeftRadius: radius.hero,
  },
  held: { backgroundColor: onDarkColors.accent },
});
