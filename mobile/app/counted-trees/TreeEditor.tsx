import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedGuard } from '@/app/navigation';
import { usePanoramaImage } from '@/components/panorama/usePanoramaImage';
import {
  Button,
  ButtonRow,
  IconButton,
  requestConfirmation,
  Screen,
  SegmentedControl,
} from '@/components/ui';
import { getTallyClass, MAX_TREE_COUNT, type TallyClass } from '@/domain/treeEdits';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import type { Analysis } from '@/types/records';

import { MoveTrunksBar } from './MoveTrunksBar';
import { PanoramaEditor } from './PanoramaEditor';
import { TrunkGrid } from './TrunkGrid';
import { useTreeDraft } from './useTreeDraft';

type Mode = 'panorama' | 'adding' | 'grid';

export function TreeEditor({
  measurementId,
  analysis,
}: {
  measurementId: string;
  analysis: Analysis;
}): ReactElement {
  const { t } = useTranslation(['trees', 'common']);
  const { formatDecimal } = useFormat();
  const { saveCorrection } = useActions();
  const { isSaving, saveAndClose } = useSaveAndClose();
  const image = usePanoramaImage(measurementId);
  const draft = useTreeDraft(analysis);
  const [mode, setMode] = useState<Mode>('panorama');
  const [checkedTreeIds, setCheckedTreeIds] = useState<number[]>([]);
  const extent = analysis.result.panorama;
  useUnsavedGuard(draft.isDirty);

  const countTrees = (tallyClass: TallyClass): number =>
    draft.trees.filter((tree) => getTallyClass(tree) === tallyClass).length;
  const basalAreaM2Ha = draft.trees.reduce((sum, tree) => sum + tree.tallyWeight, 0);
  const totals = [
    t('totals.counted', { count: countTrees('counted') }),
    countTrees('borderline') > 0 && t('totals.borderline', { count: countTrees('borderline') }),
    t('totals.basalArea', { value: formatDecimal(basalAreaM2Ha) }),
  ];

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    setCheckedTreeIds([]);
  }

  async function resetToAnalysis(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reset.title'),
      message: t('reset.message'),
      confirmLabel: t('reset.confirm'),
      icon: 'refresh',
      isDestructive: true,
    });
    if (isConfirmed) saveAndClose(saveCorrection(measurementId, undefined));
  }

  return (
    <Screen
      title={t('title')}
      subtitle={totals.filter(Boolean).join(' · ')}
      headerAction={
        <IconButton
          icon="add"
          label={t('add.open')}
          isDisabled={mode === 'adding' || draft.trees.length >= MAX_TREE_COUNT}
          onPress={() => changeMode('adding')}
        />
      }
      footer={
        checkedTreeIds.length > 0 ? (
          <MoveTrunksBar
            trunkCount={checkedTreeIds.length}
            onCancel={() => setCheckedTreeIds([])}
            onMove={(species) => {
              draft.setSpecies(checkedTreeIds, species);
              setCheckedTreeIds([]);
            }}
          />
        ) : (
          mode !== 'adding' && (
            <ButtonRow>
              <Button
                label={t('common:actions.undo')}
                variant="secondary"
                isDisabled={!draft.isDirty}
                onPress={draft.undoEdit}
              />
              <Button
                label={t('save')}
                isDisabled={!draft.isDirty || isSaving}
                onPress={() => saveAndClose(saveCorrection(measurementId, draft.buildCorrection()))}
              />
            </ButtonRow>
          )
        )
      }
    >
      {mode !== 'adding' && (
        <SegmentedControl
          label={t('views.label')}
          options={[
            { value: 'panorama', label: t('views.panorama') },
            { value: 'grid', label: t('views.grid') },
          ]}
          value={mode}
          onChange={changeMode}
        />
      )}
      {mode === 'grid' ? (
        <TrunkGrid
          image={image}
          extent={extent}
          trees={draft.trees}
          checkedTreeIds={checkedTreeIds}
          onCheckedChange={setCheckedTreeIds}
        />
      ) : (
        <PanoramaEditor
          image={image}
          extent={extent}
          draft={draft}
          isAdding={mode === 'adding'}
          onAddingEnd={() => setMode('panorama')}
        />
      )}
      {mode !== 'adding' && (draft.isDirty || analysis.correction) && (
        <Button
          label={t('reset.open')}
          icon="refresh"
          variant="text"
          onPress={() => void resetToAnalysis()}
        />
      )}
    </Screen>
  );
}
