import type { ComponentType, ReactElement } from 'react';

import type { Camera } from '@/domain/mapCamera';
import type { Position } from '@/types/api';

export type MapLayer = 'satellite' | 'base';

export type MapPolygon = {
  id: string;
  outline: Position[];
  holes: Position[][];
  fillColor: string;
  strokeColor: string;
  /** In points. */
  strokeWidth: number;
  zIndex: number;
};

export type MapCircle = { center: Position; radiusM: number; fillColor: string };

export type MapMarker = {
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  /** Drawn centred on `position`, at a constant size. */
  content: ReactElement;
  zIndex: number;
  /** Without it, a press on the marker counts as a press on the map. */
  onPress?: () => void;
};

export type MapViewProps = {
  layer: MapLayer;
  /** The view moves here whenever the object's identity changes. */
  targetCamera: Camera;
  polygons: readonly MapPolygon[];
  circle?: MapCircle;
  markers: readonly MapMarker[];
  /** How many points of the bottom edge are covered. The provider's logo must stay above them. */
  bottomInset: number;
  onPress: (position: Position) => void;
  /** Called when a movement has ended. */
  onCameraChange: (camera: Camera) => void;
};

/** `View` fills its parent. It draws, pans and zooms, and knows nothing of forests. */
export type MapService = { View: ComponentType<MapViewProps> };
