import * as Location from 'expo-location';

import { createNativePermission } from '@/services/permission/nativePermission';

import type { LocationService } from './types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // A user who stands still must keep receiving fixes while the accuracy improves.
  distanceInterval: 0,
  // Android would ask for network positioning on every subscription, and a forest has none.
  mayShowUserSettingsDialog: false,
};

export const nativeLocation: LocationService = {
  permission: createNativePermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  subscribe(onFix, onUnavailable) {
    let isSubscribed = true;
    let subscription: Location.LocationSubscription | undefined;

    function reportLocation({ coords }: Location.LocationObject): void {
      // Core Location marks an invalid position with a negative accuracy.
      if (!isSubscribed || coords.accuracy === null || coords.accuracy < 0) return;
      const position = { lat: coords.latitude, lon: coords.longitude };
      onFix({ position, accuracyM: coords.accuracy });
    }

    function reportUnavailable(): void {
      if (isSubscribed) onUnavailable?.();
    }

    async function startWatching(): Promise<void> {
      subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        reportLocation,
        reportUnavailable,
      );
      if (!isSubscribed) subscription.remove();
      else if (!(await Location.hasServicesEnabledAsync())) reportUnavailable();
    }

    startWatching().catch(reportUnavailable);
    return () => {
      isSubscribed = false;
      subscription?.remove();
    };
  },
};
