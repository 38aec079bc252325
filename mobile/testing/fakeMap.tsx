import { Pressable } from 'react-native';

import type { MapViewProps } from '@/services/map/types';

/** A map that renders its markers as buttons. `getProps` returns what it was last given. */
export function createFakeMap() {
  const View = jest.fn(({ markers }: MapViewProps) =>
    markers.map(({ id, label, onPress }) => (
      <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
    )),
  );
  return { View, getProps: () => View.mock.lastCall![0] };
}
