import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DevPanel, type DevPanelProps } from './DevPanel';
import { PANEL_COLORS } from './panelColors';

/** A tab at the screen's edge that opens the panel over the app. */
export function DevPanelOverlay(props: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && (
        <View style={[StyleSheet.absoluteFill, styles.panel]}>
          <DevPanel {...props} />
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text style={styles.toggleText}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 56, paddingRight: 16, backgroundColor: PANEL_COLORS.background },
  toggle: {
    position: 'absolute',
    top: '16%',
    right: 0,
    width: 18,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.selectedOption,
  },
  toggleText: { color: PANEL_COLORS.text, fontSize: 18 },
});
