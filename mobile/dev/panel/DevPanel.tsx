import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import type { DevControls } from '../controls';
import { OptionRow } from './OptionRow';
import { PANEL_COLORS } from './panelColors';
import { COMMON_ROWS, HARDWARE_ROWS } from './panelRows';

export type DevPanelProps = { controls: DevControls; hasSimulatedHardware: boolean };

export function DevPanel({ controls, hasSimulatedHardware }: DevPanelProps): ReactNode {
  const rows = hasSimulatedHardware ? [...COMMON_ROWS, ...HARDWARE_ROWS] : COMMON_ROWS;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Dev panel
      </Text>
      {hasSimulatedHardware && (
        <Text style={styles.hint}>
          On Record, one click on a strap or the space bar holds both.
        </Text>
      )}
      {rows.map((row) => (
        <OptionRow key={row.field} controls={controls} row={row} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 12 },
  title: { color: PANEL_COLORS.text, fontSize: 18, fontWeight: '700' },
  hint: { color: PANEL_COLORS.text, fontSize: 13 },
});
