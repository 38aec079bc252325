import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import type { Species } from '@/types/api';

import { SpeciesChips } from './SpeciesChips';
import { useDescribeSpecies } from './useDescribeSpecies';

type SpeciesSheetProps = { onSave: (answer: Species[]) => void; onClose: () => void };

/** Asks for the main species and any others. The others rank in the order they are tapped. */
export function SpeciesSheet({ onSave, onClose }: SpeciesSheetProps): ReactElement {
  const { t } = useTranslation(['species', 'common']);
  const describeSpecies = useDescribeSpecies();
  const [mainSpecies, setMainSpecies] = useState<Species>();
  const [tappedSpecies, setTappedSpecies] = useState<Species[]>([]);
  const otherSpecies = tappedSpecies.filter((species) => species !== mainSpecies);
  const answer = mainSpecies ? [mainSpecies, ...otherSpecies] : [];

  function toggleOtherSpecies(species: Species): void {
    setTappedSpecies(
      otherSpecies.includes(species)
        ? otherSpecies.filter((other) => other !== species)
        : [...otherSpecies, species],
    );
  }

  return (
    <Sheet
      isOpen
      title={t('sheet.title')}
      subtitle={mainSpecies ? describeSpecies(answer) : t('sheet.hint')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!mainSpecies}
          onPress={() => onSave(answer)}
        />
      }
    >
      <Text variant="bodyStrong">{t('sheet.main')}</Text>
      <SpeciesChips
        label={t('sheet.main')}
        role="radio"
        selectedSpecies={answer.slice(0, 1)}
        onPress={setMainSpecies}
      />
      <Text variant="bodyStrong">{t('sheet.others')}</Text>
      <SpeciesChips
        label={t('sheet.others')}
        role="checkbox"
        selectedSpecies={otherSpecies}
        disabledSpecies={answer.slice(0, 1)}
        onPress={toggleOtherSpecies}
      />
    </Sheet>
  );
}
