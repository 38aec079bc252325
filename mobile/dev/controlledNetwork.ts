import type { Services } from '@/services/types';

import type { DevControls } from './controls';

type NetworkServices = Pick<Services, 'network' | 'fetch'>;

/** Wraps a real connection so that `controls` can turn it off. */
export function createControlledNetwork(
  controls: DevControls,
  connection: NetworkServices,
): NetworkServices {
  return {
    network: {
      subscribe(listener) {
        let isConnected = true;
        const reportState = (): void => listener(isConnected && controls.getState().isOnline);
        const unsubscribeControls = controls.subscribe(reportState);
        const unsubscribeNetwork = connection.network.subscribe((value) => {
          isConnected = value;
          reportState();
        });
        return () => {
          unsubscribeControls();
          unsubscribeNetwork();
        };
      },
    },
    async fetch(request, options) {
      if (!controls.getState().isOnline) throw new TypeError('The simulated network is off.');
      return connection.fetch(request, options);
    },
  };
}
