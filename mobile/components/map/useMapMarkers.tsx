import { useTranslation } from 'react-i18next';

import { layOutMarkers } from '@/domain/markerLayout';
import type { MapMarker } from '@/services/map/types';
import type { Compartment, Position } from '@/types/api';

import { LabelMarker, NumberMarker, PinMarker, PositionMarker } from './MarkerViews';
import type { MapCamera } from './useMapCamera';

export type MapPin = {
  id: string;
  position: Position;
  /** The accessible name. */
  name: string;
  /** Draws a numbered disc in place of the pin. */
  number?: number;
  isHighlighted?: boolean;
  onPress?: () => void;
};

type MarkerSources = {
  pins: readonly MapPin[];
  compartments: readonly Compartment[];
  userPosition?: Position;
  onCompartmentPress?: (compartment: Compartment) => void;
};

const isProminent = (pin: MapPin): boolean =>
  Boolean(pin.isHighlighted) || pin.number !== undefined;

/** Returns the compartment numbers, pins and position dot for the current view. */
export function useMapMarkers(
  { onCompartmentPress, ...sources }: MarkerSources,
  { visible, size }: MapCamera,
): MapMarker[] {
  const { t } = useTranslation('map');
  if (!visible || !size) return [];

  const orderedPins = [
    ...sources.pins.filter(isProminent),
    ...sources.pins.filter((pin) => !isProminent(pin)),
  ];
  const { pins, labels } = layOutMarkers({ ...sources, pins: orderedPins }, visible, size);
  const markers: MapMarker[] = [
    ...labels.map(({ compartment, position }) => ({
      id: `label/${compartment.id}`,
      position,
      label: t('compartmentTitle', { number: compartment.number }),
      content: <LabelMarker text={compartment.number} />,
      zIndex: 4,
      onPress: onCompartmentPress && (() => onCompartmentPress(compartment)),
    })),
    ...pins.map((pin) => ({
      id: `pin/${pin.id}`,
      position: pin.position,
      label: pin.name,
      content:
        pin.number === undefined ? (
          <PinMarker isHighlighted={pin.isHighlighted} />
        ) : (
          <NumberMarker number={pin.number} />
        ),
      zIndex: isProminent(pin) ? 3 : 2,
      onPress: pin.onPress,
    })),
  ];
  if (sources.userPosition) {
    markers.push({
      id: 'position',
      position: sources.userPosition,
      label: t('yourPosition'),
      content: <PositionMarker />,
      zIndex: 1,
    });
  }
  return markers;
}
