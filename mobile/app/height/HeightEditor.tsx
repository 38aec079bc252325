import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { popScreen, useUnsavedGuard } from '@/app/navigation';
import { Button, ButtonRow, Screen, SummaryCard, Tag, Text } from '@/components/ui';
import { getCurrentResult } from '@/domain/analysis';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import type { Analysis } from '@/types/records';

import { HeightFields } from './HeightFields';
import { TreeSighting } from './TreeSighting';
import { type UserHeight, useHeightForm } from './useHeightForm';

type HeightEditorProps = { measurementId: string; pointName?: string; analysis: Analysis };

export function HeightEditor({
  measurementId,
  pointName,
  analysis,
}: HeightEditorProps): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { formatNumber } = useFormat();
  const { saveCorrection } = useActions();
  const save = useSave();
  const form = useHeightForm(analysis);
  const [isSighting, setIsSighting] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const { result, correction, correctedResult } = analysis;
  const { meanHeightM, heightSource } = getCurrentResult(analysis);
  useUnsavedGuard(form.isDirty && !isSighting);

  async function saveHeight(height: UserHeight | undefined): Promise<void> {
    if (!height) return;
    setIsSaving(true);
    const { trees } = correction ?? result;
    const nextCorrection = { trees, confirmedSpecies: correction?.confirmedSpecies, ...height };
    if (await save(saveCorrection(measurementId, nextCorrection))) popScreen();
    else setIsSaving(false);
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
      subtitle={pointName}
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
        value={formatNumber(meanHeightM, 1)}
        unit={t('common:units.m')}
        caption={t(`common:heightSources.${heightSource}`)}
        explanation={t('common:figures.meanHeight.explanation')}
      >
        {correction && !correctedResult && (
          <Tag tone="warning" icon="time-outline" label={t('common:marks.awaitingRecalculation')} />
        )}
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
