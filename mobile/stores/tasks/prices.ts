import type { AppData } from '../appData';
import { NATIONAL_REGION } from '../priceCache';
import type { Profile } from '../profile';
import { processEach } from './processEach';

/** Keeps the national prices and those of every point's region available offline. */
export function refreshPrices(profile: Profile, { prices }: AppData): Promise<void> {
  const pointRegions = profile.history
    .getState()
    .points.flatMap((point) => point.priceRegion ?? []);
  return processEach(new Set([NATIONAL_REGION, ...pointRegions]), (region) =>
    prices.refresh(profile.getPublicApi(), region),
  );
}
