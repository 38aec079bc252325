import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the status bar legible while content scrolls under it. */
export function StatusBarBackdrop({ color }: { color: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.backdrop, { height: top, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
