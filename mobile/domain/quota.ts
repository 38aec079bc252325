import type { User } from '@/types/api';
import type { StoredMeasurement } from '@/types/records';

const FREE_MEASUREMENT_LIMIT = 20;

export type Quota = {
  isPro: boolean;
  limit: number;
  /** Free measurements left. Only finished analyses lower it. */
  remaining: number;
  /** Recordings on this phone that will be counted when their analysis finishes. */
  pendingCount: number;
  canRecord: boolean;
};

/** Whether the measurement can still reach `done` without the user's action. */
export function isPending(
  measurement: Pick<StoredMeasurement, 'status' | 'nextAttemptAt'>,
): boolean {
  if (measurement.status === 'failed') return measurement.nextAttemptAt !== undefined;
  return measurement.status !== 'done';
}

/** Until the phone has reached the server, `user` is null and `inheritedFreeUsed` applies. */
export function calculateQuota(
  user: User | null,
  pendingCount: number,
  inheritedFreeUsed = 0,
): Quota {
  const isPro = user?.plan === 'pro';
  const remaining = Math.max(0, FREE_MEASUREMENT_LIMIT - (user?.freeUsed ?? inheritedFreeUsed));
  return {
    isPro,
    limit: FREE_MEASUREMENT_LIMIT,
    remaining,
    pendingCount,
    canRecord: isPro || pendingCount < remaining,
  };
}
