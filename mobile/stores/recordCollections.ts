import { sumBy } from '@/domain/aggregation';
import type { Unsubscribe } from '@/services/types';

import type { Profile } from './profile';
import { combineSubscriptions } from './tasks/combineSubscriptions';

/** Returns the collections of the user's own records, as opposed to cached open data. */
export function listRecordCollections(
  profile: Profile,
): Profile['points' | 'measurements' | 'stands' | 'offers'][] {
  return [profile.points, profile.measurements, profile.stands, profile.offers];
}

export function subscribeToRecords(profile: Profile, listener: () => void): Unsubscribe {
  return combineSubscriptions(
    listRecordCollections(profile).map(({ store }) => store.subscribe(listener)),
  );
}

export function countUnreadableRecords(profile: Profile): number {
  return sumBy(
    listRecordCollections(profile),
    ({ store }) => store.getState().unreadableIds.length,
  );
}
