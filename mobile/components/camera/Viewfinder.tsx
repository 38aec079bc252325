import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnDark, ScreenStatusBar } from '@/components/ui';
import { onDarkColors, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { CameraPreviewProps } from '@/services/camera/types';

const { darkSurface } = onDarkColors;
/** Dark enough at the top and the bottom for white text above snow. */
const SHADE_COLORS = [
  `${darkSurface}B3`,
  `${darkSurface}00`,
  `${darkSurface}00`,
  `${darkSurface}B3`,
  `${darkSurface}F2`,
] as const;
const SHADE_LOCATIONS = [0, 0.16, 0.52, 0.74, 1] as const;

/** A full-screen camera preview that keeps the screen on. `children` fill its safe area. */
export function Viewfinder({
  children,
  ...previewProps
}: PropsWithChildren<CameraPreviewProps>): ReactElement {
  const { camera, keepAwake } = useServices();
  const insets = useSafeAreaInsets();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="light" />
      <camera.Preview {...previewProps} />
      <LinearGradient
        colors={SHADE_COLORS}
        locations={SHADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <OnDark>{children}</OnDark>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkSurface },
  overlay: { flex: 1 },
});
