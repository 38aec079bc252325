import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesChips } from '@/components/species/SpeciesChips';
import { ListCard, ListRow, SegmentedControl, Text } from '@/components/ui';
import { getTallyClass, TALLY_WEIGHTS, type TallyClass } from '@/domain/treeEdits';
import { useFormat } from '@/hooks/useFormat';
import type { TreeObservation } from '@/types/api';

import { DiameterSheet } from './DiameterSheet';
import type { TreeDraft } from './useTreeDraft';

const TALLY_CLASSES: TallyClass[] = ['counted', 'borderline', 'notCounted'];

export function TreeControls({
  tree,
  draft,
}: {
  tree: TreeObservation;
  draft: TreeDraft;
}): ReactElement {
  const { t } = useTranslation('trees');
  const { formatDecimal } = useFormat();
  const [isDiameterOpen, setIsDiameterOpen] = useState(false);
  const tallyClass = getTallyClass(tree);

  return (
    <>
      <SpeciesChips
        label={t('tree.species')}
        role="radio"
        selectedSpecies={[tree.species]}
        onPress={(species) => {
          if (species !== tree.species) draft.setSpecies([tree.id], species);
        }}
      />
      <SegmentedControl
        label={t('tally.label')}
        options={TALLY_CLASSES.map((value) => ({ value, label: t(`tally.${value}`) }))}
        value={tallyClass}
        onChange={(value) => {
          if (value !== tallyClass)
            draft.updateTree(tree.id, { tallyWeight: TALLY_WEIGHTS[value] });
        }}
      />
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('diameter.open', { diameter: formatDecimal(tree.dbhCm) })}
          onPress={() => setIsDiameterOpen(true)}
        />
      </ListCard>
      <Text variant="caption" color="secondary">
        {t('tally.explanation')}
      </Text>
      {isDiameterOpen && (
        <DiameterSheet
          dbhCm={tree.dbhCm}
          onChange={(dbhCm) => draft.updateTree(tree.id, { dbhCm })}
          onClose={() => setIsDiameterOpen(false)}
        />
      )}
    </>
  );
}
