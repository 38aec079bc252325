import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow, Card, showToast, Text } from '@/components/ui';
import { rankSpecies } from '@/domain/speciesAnswer';
import { getCurrentTrees } from '@/domain/treeEdits';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useMeasurement } from '@/hooks/useRecords';
import type { Species } from '@/types/api';
import type { StoredMeasurement } from '@/types/records';

import { SpeciesSheet } from './SpeciesSheet';
import { useDescribeSpecies } from './useDescribeSpecies';
import { useSpeciesAnswer } from './useSpeciesAnswer';
import { useSpeciesSuggestions } from './useSpeciesSuggestions';

type QuestionCardProps = { measurement: StoredMeasurement; foundSpecies: Species[] };

function QuestionCard({ measurement, foundSpecies }: QuestionCardProps): ReactElement {
  const { t } = useTranslation(['species', 'common']);
  const describeSpecies = useDescribeSpecies();
  const saveAnswer = useSpeciesAnswer(measurement.id);
  const suggestions = useSpeciesSuggestions(measurement.pointId, foundSpecies);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmSpecies(answer: Species[]): Promise<void> {
    if (await saveAnswer(answer)) showToast({ message: t('confirmed'), tone: 'success' });
  }

  return (
    <Card>
      <Text variant="section" isHeader>
        {t('question', { description: describeSpecies(foundSpecies) })}
      </Text>
      {suggestions.map(({ source, mainSpecies, answer }) => (
        <Banner
          key={source}
          tone="warning"
          icon={source === 'official' ? 'map-outline' : 'time-outline'}
          message={t(`suggestions.${source}`, {
            species: t(`common:species.${mainSpecies}`).toLowerCase(),
          })}
          action={{
            label: t('suggestions.use', { description: describeSpecies(answer) }),
            onPress: () => void confirmSpecies(answer),
          }}
        />
      ))}
      <ButtonRow>
        <Button
          label={t('change')}
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label={t('yes')}
          icon="checkmark"
          isCompact
          onPress={() => void confirmSpecies(foundSpecies)}
        />
      </ButtonRow>
      {isSheetOpen && (
        <SpeciesSheet
          onSave={(answer) => void confirmSpecies(answer)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

/** Asks the user to confirm a measurement's species. It renders nothing once they have. */
export function SpeciesQuestion({ measurementId }: { measurementId: string }): ReactElement | null {
  const measurement = useMeasurement(measurementId);
  // The summary's species lack the tree edits that wait for recalculation.
  const { analysis } = useAnalysis(
    measurement?.isAwaitingRecalculation ? measurementId : undefined,
  );
  if (!measurement?.summary || measurement.confirmedSpecies) return null;

  const foundSpecies = analysis
    ? rankSpecies(getCurrentTrees(analysis))
    : measurement.summary.species.map((share) => share.species);
  if (foundSpecies.length === 0) return null;
  return <QuestionCard key={measurementId} measurement={measurement} foundSpecies={foundSpecies} />;
}
