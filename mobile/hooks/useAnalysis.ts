import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Analysis } from '@/types/records';

import { useActions } from './useActions';
import { useProfile } from './useProfile';

type LoadedAnalyses = { ids: ReadonlySet<string>; analyses: ReadonlyMap<string, Analysis> };

/**
 * Reads the measurements' tree lists, by measurement ID. An unreadable analysis is absent. After
 * an edit, the previous version stays until the new one has been read.
 */
export function useAnalyses(measurementIds: readonly string[]): {
  isLoading: boolean;
  analyses: ReadonlyMap<string, Analysis>;
} {
  const { readAnalysis } = useActions();
  const { store } = useProfile().measurements;
  const ids = useStore(
    store,
    useShallow(({ records }) => measurementIds.filter((id) => records.get(id)?.summary)),
  );
  const revisions = useStore(
    store,
    useShallow(({ records }) => ids.map((id) => records.get(id)?.analysisRevision)),
  );
  const [loaded, setLoaded] = useState<LoadedAnalyses>({ ids: new Set(), analyses: new Map() });

  useEffect(() => {
    let isCurrent = true;
    const analyses = new Map<string, Analysis>();
    const reads = ids.map(async (id) => {
      const analysis = await readAnalysis(id);
      if (analysis) analyses.set(id, analysis);
    });
    void Promise.allSettled(reads).then(() => {
      if (isCurrent) setLoaded({ ids: new Set(ids), analyses });
    });
    return () => {
      isCurrent = false;
    };
  }, [ids, revisions, readAnalysis]);

  return { isLoading: ids.some((id) => !loaded.ids.has(id)), analyses: loaded.analyses };
}

export function useAnalysis(measurementId?: string): { isLoading: boolean; analysis?: Analysis } {
  const { isLoading, analyses } = useAnalyses(measurementId ? [measurementId] : []);
  return { isLoading, analysis: measurementId ? analyses.get(measurementId) : undefined };
}
