import { memo, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SlideIn } from '@/components/ui/SlideIn';
import { useColors } from '@/hooks/useTheme';

import { BackSwipeArea } from './BackSwipeArea';
import { goBack, useNavigationStore, type StackEntry } from './navigationStore';
import { SCREEN_COMPONENTS } from './registry';
import { IsOnTopContext } from './screenContext';
import { Tabs } from './Tabs';

/** A covered layer stays mounted, but takes no touches and is hidden from screen readers. */
function Layer({ isOnTop, children }: PropsWithChildren<{ isOnTop: boolean }>): ReactElement {
  return (
    <View
      role="main"
      aria-hidden={!isOnTop}
      collapsable={false}
      onAccessibilityEscape={goBack}
      style={[StyleSheet.absoluteFill, !isOnTop && styles.covered]}
    >
      <IsOnTopContext value={isOnTop}>{children}</IsOnTopContext>
    </View>
  );
}

const StackScreen = memo(function StackScreen({ entry }: { entry: StackEntry }): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  // pushScreen's signature pairs each name with its parameters.
  const Component = SCREEN_COMPONENTS[entry.name] as ComponentType<object>;
  // Android has a system gesture, and the straps of Recording lie on the screen's edges.
  const hasBackSwipe = Platform.OS === 'ios' && entry.name !== 'Recording';
  return (
    <SlideIn offsetX={width} style={[styles.fill, { backgroundColor: colors.page }]}>
      <Component {...entry.params} />
      {hasBackSwipe && <BackSwipeArea />}
    </SlideIn>
  );
});

/** The four tabs, and the stack of screens above them. */
export function Navigator(): ReactElement {
  const stack = useNavigationStore((state) => state.stack);

  return (
    <View style={styles.fill}>
      <Layer isOnTop={stack.length === 0}>
        <Tabs />
      </Layer>
      {stack.map((entry, index) => (
        <Layer key={entry.key} isOnTop={index === stack.length - 1}>
          <StackScreen entry={entry} />
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  covered: { pointerEvents: 'none' },
});
