import { applySpeciesAnswer } from '@/domain/speciesAnswer';
import { useActions } from '@/hooks/useActions';
import { useSave } from '@/hooks/useSave';
import type { Species } from '@/types/api';

/** Returns a function that saves the species present, or withdraws the answer when given none. */
export function useSpeciesAnswer(
  measurementId: string,
): (answer: Species[] | undefined) => Promise<boolean> {
  const { readAnalysis, saveCorrection } = useActions();
  const save = useSave();

  async function writeAnswer(answer: Species[] | undefined): Promise<void> {
    const analysis = await readAnalysis(measurementId);
    if (!analysis) throw new Error(`Measurement ${measurementId} has no readable analysis.`);
    await saveCorrection(measurementId, applySpeciesAnswer(analysis, answer));
  }

  return (answer) => save(writeAnswer(answer));
}
