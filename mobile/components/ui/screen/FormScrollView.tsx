import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Space kept below the focused field for its error message. */
const FIELD_CLEARANCE = 56;

/** A scroll view that keeps the focused field visible when the keyboard shrinks it. */
export function FormScrollView(scrollProps: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  const animated = !useReducedMotion();

  const revealFocusedField = useCallback(() => {
    const scrollNode = scrollRef.current?.getNativeScrollRef();
    if (!scrollNode) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(scrollNode, (_x, y, _width, height) => {
      const minOffset = y + height + FIELD_CLEARANCE - viewportHeight.current;
      if (minOffset > scrollOffset.current) scrollRef.current?.scrollTo({ y: minOffset, animated });
    });
  }, [animated]);

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedField();
      }}
      {...scrollProps}
    />
  );
}
