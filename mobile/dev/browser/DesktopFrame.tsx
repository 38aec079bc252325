import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevControls } from '../controls';
import { DevPanel } from '../panel/DevPanel';
import { PANEL_COLORS } from '../panel/panelColors';

const PHONE_HEIGHT = 844;
const FRAME_STYLE: CSSProperties = {
  width: 390,
  height: '100%',
  maxHeight: PHONE_HEIGHT,
  border: 0,
  borderRadius: 28,
};

/** Shows the app in a phone-sized frame, whose viewport is its own, beside the dev panel. */
export function DesktopFrame({ controls }: { controls: DevControls }): ReactNode {
  return (
    <View style={styles.page}>
      <iframe title="Hahlo" src={window.location.href} style={FRAME_STYLE} />
      <View style={styles.panel}>
        <DevPanel controls={controls} hasSimulatedHardware />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: PANEL_COLORS.background,
  },
  panel: { width: 360, height: '100%', maxHeight: PHONE_HEIGHT },
});
