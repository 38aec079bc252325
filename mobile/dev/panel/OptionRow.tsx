import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import type { DevControls } from '../controls';
import { PANEL_COLORS } from './panelColors';
import type { PanelRow } from './panelRows';

export function OptionRow({ controls, row }: { controls: DevControls; row: PanelRow }): ReactNode {
  const currentValue = useStore(controls, (state) => state[row.field]);
  return (
    <View role="radiogroup" aria-label={row.label} style={styles.row}>
      <Text style={styles.label}>{row.label}</Text>
      {Object.entries(row.options).map(([label, value]) => {
        const isSelected = shallow<unknown>(value, currentValue);
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => controls.setState({ [row.field]: value })}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text style={styles.optionText}>{label}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  label: { width: '100%', color: PANEL_COLORS.label, fontSize: 12 },
  option: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 6,
    backgroundColor: PANEL_COLORS.option,
  },
  selectedOption: { backgroundColor: PANEL_COLORS.selectedOption },
  optionText: { color: PANEL_COLORS.text, fontSize: 13 },
});
