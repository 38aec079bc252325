import { useEffect, useMemo, useReducer, useState } from 'react';

import { isRequestError, type RequestErrorCode } from '@/services/api/errors';

import { useIsOnline } from './useIsOnline';

export type RequestState = { isLoading: boolean; errorCode?: RequestErrorCode; retry: () => void };

/** Runs a memoized `request` that fills a store, and again on retry or a change of connection. */
export function useRequestState(request: (() => Promise<unknown>) | undefined): RequestState {
  const isOnline = useIsOnline();
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const attempt = useMemo(
    () => request && { request, isOnline, retryCount },
    [request, isOnline, retryCount],
  );
  const [outcome, setOutcome] = useState<{
    attempt: typeof attempt;
    errorCode?: RequestErrorCode;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const finishAttempt = (errorCode?: RequestErrorCode): void => {
      if (isCurrent) setOutcome({ attempt, errorCode });
    };
    attempt?.request().then(
      () => finishAttempt(),
      (error: unknown) => finishAttempt(isRequestError(error) ? error.errorCode : 'internal_error'),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt]);

  if (attempt && outcome?.attempt !== attempt) return { isLoading: true, retry };
  return { isLoading: false, errorCode: attempt && outcome?.errorCode, retry };
}
