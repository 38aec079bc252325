import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useUnsavedGuard } from '@/app/navigation';
import { useResultMark } from '@/components/measurement/useResultMark';
import { Button, ButtonRow, Screen, SummaryCard, Tag, Text } from '@/components/ui';
import { getCurrentResult, omitEmptyCorrection } from '@/domain/analysis';
import { getCurrentTrees } from '@/domain/treeEdits';
import type { UserHeight } from '@/domain/treeHeight';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { usePoint } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import type { Analysis, StoredMeasurement } from '@/types/records';

import { HeightFields } from './HeightFields';
import { TreeSighting } from './TreeSighting';
import { useHeightForm } from './useHeightForm';

type HeightEditorProps = { measurement: StoredMeasurement; analysis: Analysis };

export function HeightEditor({ measurement, analysis }: HeightEditorProps): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { formatDecimal } = useFormat();
  const { saveCorrection } = useActions();
  const { isSaving, saveAndClose } = useSaveAndClose();
  const point = usePoint(measurement.pointId);
  const mark = useResultMark(measurement);
  const form = useHeightForm(analysis);
  const [isSighting, setIsSighting] = useState(false);
  const { result, correction } = analysis;
  const { meanHeightM, heightSource } = getCurrentResult(analysis);
  useUnsavedGuard(form.isDirty && !isSighting);

  function saveHeight(height: UserHeight | undefined): void {
    if (!height) return;
    const nextCorrection = omitEmptyCorrection(result, {
      trees: getCurrentTrees(analysis),
      confirmedSpecies: correction?.confirmedSpecies,
      ...height,
    });
    saveAndClose(saveCorrection(measurement.id, nextCorrection));
  }

  function startSighting(): void {
    if (!form.distanceInput.validate()) return;
    Keyboard.dismiss();
    setIsSighting(true);
  }

  if (isSighting) {
    return (
      <TreeSighting
        onCancel={() => setIsSighting(false)}
        onComplete={(angles) => {
          form.setAngles(angles);
          setIsSighting(false);
        }}
      />
    );
  }

  const canSave = form.method === 'typed' || form.treeHeightM !== undefined;
  return (
    <Screen
      title={t('title')}
      subtitle={point?.name}
      footer={
        <ButtonRow>
          {form.method === 'sighted' && (
            <Button
              variant={canSave ? 'secondary' : 'primary'}
              label={form.hasAngles ? t('aimAgain') : t('aim')}
              onPress={startSighting}
            />
          )}
          {canSave && (
            <Button
              label={t('save')}
              isLoading={isSaving}
              onPress={() => saveHeight(form.validate())}
            />
          )}
        </ButtonRow>
      }
    >
      <SummaryCard
        overline={t('current')}
        value={formatDecimal(meanHeightM)}
        unit={t('common:units.m')}
        caption={t(`common:heightSources.${heightSource}`)}
        explanation={t('common:figures.meanHeight.explanation')}
      >
        {mark && <Tag {...mark} />}
      </SummaryCard>
      <Text color="secondary">{t('introduction')}</Text>
      <HeightFields form={form} />
      {(correction?.meanHeightM ?? correction?.measuredTree) !== undefined && (
        <Button
          variant="text"
          label={t('reset')}
          isDisabled={isSaving}
          onPress={() => saveHeight({})}
        />
      )}
    </Screen>
  );
}
