const RETRY_DELAYS_MINUTES = [1, 5, 30, 30, 30];
const TRANSIENT_CLIENT_STATUSES = [408, 409, 423, 429];

/**
 * Returns when to retry an upload that got the HTTP `status` after `retryCount` retries, or
 * undefined when only the user can restart it.
 */
export function getNextAttemptTime(
  status: number,
  retryCount: number,
  now: Date,
): Date | undefined {
  const isTransient = status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
  const delayMinutes = RETRY_DELAYS_MINUTES[retryCount];
  if (!isTransient || delayMinutes === undefined) return undefined;
  return new Date(now.getTime() + delayMinutes * 60_000);
}
