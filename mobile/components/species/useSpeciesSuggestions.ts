import { deriveOfficialAnswer } from '@/domain/speciesAnswer';
import { useCompartment } from '@/hooks/useProperty';
import { useMeasurements, usePoint } from '@/hooks/useRecords';
import type { Species } from '@/types/api';

export type SpeciesSuggestion = {
  source: 'earlier' | 'official';
  mainSpecies: Species;
  answer: Species[];
};

/**
 * Returns the answers implied by the point's last confirmed measurement and by its compartment,
 * where their main species is not the first of `foundSpecies`.
 */
export function useSpeciesSuggestions(
  pointId: string,
  foundSpecies: readonly Species[],
): SpeciesSuggestion[] {
  const compartment = useCompartment(usePoint(pointId));
  const answers = {
    earlier: useMeasurements(pointId).find((measurement) => measurement.confirmedSpecies)
      ?.confirmedSpecies,
    official: compartment && deriveOfficialAnswer(compartment, foundSpecies),
  };
  return (['earlier', 'official'] as const).flatMap((source) => {
    const answer = answers[source] ?? [];
    const [mainSpecies] = answer;
    return mainSpecies && mainSpecies !== foundSpecies[0] ? [{ source, mainSpecies, answer }] : [];
  });
}
