import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Analysis } from '@/types/records';

import { useActions } from './useActions';
import { useProfile } from './useProfile';

type LoadedAnalyses = {
  revisionsById: ReadonlyMap<string, number | undefined>;
  analyses: ReadonlyMap<string, Analysis>;
};

const NOTHING_LOADED: LoadedAnalyses = { revisionsById: new Map(), analyses: new Map() };

/**
 * Reads the measurements' tree lists, by measurement ID. An unreadable analysis is absent. After
 * an edit, the previous version stays until the new one has been read.
 */
export function useAnalyses(measurementIds: readonly string[]): {
  isLoading: boolean;
  analyses: ReadonlyMap<string, Analysis>;
} {
  const { readAnalyses } = useActions();
  const { store } = useProfile().measurements;
  const ids = useStore(
    store,
    useShallow(({ records }) => measurementIds.filter((id) => records.get(id)?.summary)),
  );
  const revisions = useStore(
    store,
    useShallow(({ records }) => ids.map((id) => records.get(id)?.analysisRevision)),
  );
  const [loaded, setLoaded] = useState(NOTHING_LOADED);
  const latestLoad = useRef(NOTHING_LOADED);

  useEffect(() => {
    let isCurrent = true;
    const previous = latestLoad.current;
    const revisionsById = new Map(ids.map((id, index) => [id, revisions[index]]));
    const isUnchanged = (id: string): boolean =>
      previous.revisionsById.get(id) === revisionsById.get(id);
    const unchangedEntries = [...previous.analyses].filter(([id]) => isUnchanged(id));
    void readAnalyses(ids.filter((id) => !isUnchanged(id)))
      .catch(() => [])
      .then((changedEntries) => {
        if (!isCurrent) return;
        const analyses = new Map([...unchangedEntries, ...changedEntries]);
        latestLoad.current = { revisionsById, analyses };
        setLoaded(latestLoad.current);
      });
    return () => {
      isCurrent = false;
    };
  }, [ids, revisions, readAnalyses]);

  return { isLoading: ids.some((id) => !loaded.revisionsById.has(id)), analyses: loaded.analyses };
}

export function useAnalysis(measurementId?: string): { isLoading: boolean; analysis?: Analysis } {
  const { isLoading, analyses } = useAnalyses(measurementId ? [measurementId] : []);
  return { isLoading, analysis: measurementId ? analyses.get(measurementId) : undefined };
}
