import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Services, Unsubscribe } from '@/services/types';

import { loadAppData, type AppData } from './appData';
import { startScheduler } from './tasks/scheduler';
import { createTasks, type Tasks } from './tasks/tasks';

export type RunningAppData = AppData & { tasks: Tasks };

export const AppDataContext = createContext<RunningAppData | undefined>(undefined);

type Props = {
  services: Services;
  /** Shown while the stored state loads. */
  fallback?: ReactNode;
  children: ReactNode;
};

/** Loads the stored state and runs the background tasks. It throws a load failure when rendering. */
export function AppDataProvider({ services, fallback, children }: Props): ReactNode {
  const [state, setState] = useState<{ appData?: RunningAppData; error?: unknown }>({});

  useEffect(() => {
    let isMounted = true;
    let stopApp: Unsubscribe | undefined;
    services.deleteTemporaryFiles().catch(console.warn);
    loadAppData(services).then(
      (appData) => {
        if (!isMounted) return;
        const tasks = createTasks(appData);
        const stopScheduler = startScheduler(appData, tasks);
        stopApp = () => {
          stopScheduler();
          void appData.activeProfile.getState().close();
        };
        setState({ appData: { ...appData, tasks } });
      },
      (error: unknown) => setState({ error }),
    );
    return () => {
      isMounted = false;
      stopApp?.();
    };
  }, [services]);

  if (state.error) throw state.error;
  if (!state.appData) return fallback;
  return <AppDataContext value={state.appData}>{children}</AppDataContext>;
}
