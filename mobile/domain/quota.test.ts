import { buildUser } from '@/testing/builders';

import { calculateQuota, isPending } from './quota';

test('pending recordings do not lower the counter', () => {
  expect(calculateQuota(buildUser({ freeUsed: 6 }), 3).remaining).toBe(14);
});

test.each([
  { freeUsed: 19, pendingCount: 0, canRecord: true },
  { freeUsed: 19, pendingCount: 1, canRecord: false },
  { freeUsed: 20, pendingCount: 0, canRecord: false },
])(
  '$freeUsed used and $pendingCount pending gives canRecord $canRecord',
  ({ freeUsed, pendingCount, canRecord }) => {
    expect(calculateQuota(buildUser({ freeUsed }), pendingCount).canRecord).toBe(canRecord);
  },
);

test('Pro has no limit', () => {
  expect(calculateQuota(buildUser({ plan: 'pro', freeUsed: 20 }), 50).canRecord).toBe(true);
});

test('a failed measurement is pending only while a retry is scheduled', () => {
  expect(isPending({ status: 'failed', nextAttemptAt: '2027-01-09T10:01:00Z' })).toBe(true);
  expect(isPending({ status: 'failed' })).toBe(false);
});
