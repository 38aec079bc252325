import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, NumberField, Text } from '@/components/ui';
import { AREA_RULE } from '@/constants/inputRules';
import { parseDecimal } from '@/domain/parseDecimal';
import { roundEuros } from '@/domain/valuation';
import { useActions } from '@/hooks/useActions';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useSave } from '@/hooks/useSave';
import type { StoredMeasurement } from '@/types/records';

/** The figures per hectare are unrounded, so that each total is rounded once. */
type StandAreaCardProps = {
  measurement: StoredMeasurement;
  volumeM3Ha: number;
  valueEurHa: number | null;
};

/** The stand's area, saved as it is typed, and the totals that follow from it. */
export function StandAreaCard({
  measurement,
  volumeM3Ha,
  valueEurHa,
}: StandAreaCardProps): ReactElement {
  const { t } = useTranslation('result');
  const { formatNumber, formatEuros } = useFormat();
  const { updateMeasurement } = useActions();
  const isStacked = useIsStackedLayout();
  const save = useSave();
  const input = useNumberInput(AREA_RULE, measurement.areaHa);
  const areaHa = input.value;
  const [isTyping, setIsTyping] = useState(false);
  const [storedAreaHa, setStoredAreaHa] = useState(measurement.areaHa);

  // The sale estimate and sync also change the area while this card is mounted.
  if (storedAreaHa !== measurement.areaHa) {
    setStoredAreaHa(measurement.areaHa);
    if (!isTyping) input.setValue(measurement.areaHa);
  }

  function changeArea(text: string): void {
    setIsTyping(true);
    input.setText(text);
    const { value, error } = parseDecimal(text, AREA_RULE);
    if (!error || error === 'empty')
      void save(updateMeasurement(measurement.id, { areaHa: value }));
  }

  return (
    <Card style={!isStacked && styles.card}>
      <View style={!isStacked && styles.totals}>
        <Text variant="bodyStrong">{t('area.label')}</Text>
        {areaHa === undefined ? (
          <Text variant="caption" color="secondary">
            {t('area.hint')}
          </Text>
        ) : (
          <Text aria-live="polite">
            {t('area.totals', {
              volume: formatNumber(volumeM3Ha * areaHa),
              value: formatEuros(valueEurHa === null ? null : roundEuros(valueEurHa * areaHa)),
            })}
          </Text>
        )}
      </View>
      <View style={!isStacked && styles.field}>
        <NumberField
          label={t('area.label')}
          isLabelHidden
          input={{ ...input, setText: changeArea }}
          onBlur={() => setIsTyping(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  totals: { flex: 3, minHeight: 52, justifyContent: 'center' },
  field: { flex: 2 },
});
