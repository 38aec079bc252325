import { createTombstone, createVersion, ERASED_NAME } from '@/domain/recordVersion';
import type { Offer, Stand } from '@/types/api';

import type { Profile } from '../profile';

const ERASED_OFFER_FIELDS = { buyerName: ERASED_NAME, prices: [] };
const ERASED_STAND_FIELDS = {
  name: undefined,
  areaHa: undefined,
  removalPct: undefined,
  pointIds: [],
  logShares: [],
};

type Draft<Synced> = Omit<Synced, 'updatedAt' | 'deleted'>;

export async function saveStand({ services, stands }: Profile, stand: Draft<Stand>): Promise<void> {
  const version = createVersion(services.clock.now(), stands.get(stand.id));
  await stands.put({ ...stand, ...version, deleted: false });
}

export async function saveOffer({ services, offers }: Profile, offer: Draft<Offer>): Promise<void> {
  const version = createVersion(services.clock.now(), offers.get(offer.id));
  await offers.put({ ...offer, ...version, deleted: false });
}

export async function deleteOffer({ services, offers }: Profile, id: string): Promise<void> {
  const offer = offers.get(id);
  if (!offer || offer.deleted) return;
  await offers.put(createTombstone(offer, services.clock.now(), ERASED_OFFER_FIELDS));
}

/** Deletes the stand and its offers. Its points stay. */
export async function deleteStand(profile: Profile, id: string): Promise<void> {
  for (const offer of profile.offers.list()) {
    if (offer.standId === id) await deleteOffer(profile, offer.id);
  }
  const stand = profile.stands.get(id);
  if (!stand) return;
  const tombstone = createTombstone(stand, profile.services.clock.now(), ERASED_STAND_FIELDS);
  await profile.stands.put(tombstone);
}
