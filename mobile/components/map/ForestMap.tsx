import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapLayerColors, mapMarkerColors, spacing, TOUCH_TARGET } from '@/constants/theme';
import { findCompartmentAt, findCompartmentById } from '@/domain/compartments';
import type { Bounds } from '@/domain/geometry';
import type { Camera, ViewInsets } from '@/domain/mapCamera';
import { useLocation } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import type { Compartment, Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import { DataCredit } from './DataCredit';
import { LayerButton, LocateButton, ZoomButtons } from './MapButtons';
import { PinMarker } from './MarkerViews';
import { OfflineTag } from './OfflineTag';
import { PropertySearchField } from './PropertySearchField';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers, type MapPin } from './useMapMarkers';
import { usePropertyPolygons } from './usePropertyPolygons';
import type { PropertySearch } from './usePropertySearch';

export type { MapPin };

const CONTROL_ROW_HEIGHT = TOUCH_TARGET + 2 * spacing.md;
/** Leaves the map provider's logo uncovered. */
const LOGO_WIDTH = 76;

type ForestMapProps = {
  property?: PropertyDetails;
  selectedCompartmentId?: string;
  /** The camera fits these bounds whenever the object's identity changes. */
  focus?: Bounds;
  pins?: readonly MapPin[];
  /** Marks the camera's centre and adds zoom buttons, for choosing a position. */
  hasCenterPin?: boolean;
  /** Adds a search field, which takes the place of the map's buttons while it is active. */
  search?: PropertySearch;
  /** The edges that the status bar or a sheet covers. */
  insets?: ViewInsets;
  onCompartmentPress?: (compartment: Compartment) => void;
  onBackgroundPress?: () => void;
  onCameraChange?: (camera: Camera) => void;
};

/** A map of one property, with its controls, the user's position and the data credit. */
export function ForestMap({
  property,
  selectedCompartmentId,
  focus,
  pins = [],
  hasCenterPin,
  search,
  insets = { top: 0, bottom: 0 },
  onCompartmentPress,
  onBackgroundPress,
  onCameraChange,
}: ForestMapProps): ReactElement {
  const { map } = useServices();
  const { mapLayer } = useSettings();
  const location = useLocation();
  const { fix } = location;
  const hasButtons = !search?.isActive;
  const compartments = property?.compartments ?? [];

  const fitTop = insets.top + (search ? CONTROL_ROW_HEIGHT : spacing.gutter);
  const fitBottom = hasCenterPin ? fitTop : insets.bottom + spacing.xxl;
  const camera = useMapCamera(focus, { top: fitTop, bottom: fitBottom }, fix?.position);
  const polygons = usePropertyPolygons(
    property,
    findCompartmentById(property, selectedCompartmentId),
    mapLayer,
  );
  // The centre pin would cover the label of the compartment under it.
  const labelled = compartments.filter(({ id }) => !hasCenterPin || id !== selectedCompartmentId);
  const markers = useMapMarkers(
    { pins, compartments: labelled, userPosition: fix?.position, onCompartmentPress },
    camera,
  );

  useEffect(() => {
    if (camera.visible) onCameraChange?.(camera.visible);
  }, [camera.visible, onCameraChange]);

  function handlePress(position: Position): void {
    const compartment = findCompartmentAt(compartments, position);
    if (compartment && onCompartmentPress) onCompartmentPress(compartment);
    else onBackgroundPress?.();
  }

  return (
    <View
      testID="forest-map"
      style={[styles.map, { backgroundColor: mapLayerColors[mapLayer].background }]}
      onLayout={({ nativeEvent }) => camera.setSize(nativeEvent.layout)}
    >
      {camera.target && (
        <map.View
          layer={mapLayer}
          targetCamera={camera.target}
          polygons={polygons}
          circle={
            fix && {
              center: fix.position,
              radiusM: fix.accuracyM,
              fillColor: mapMarkerColors.accuracy,
            }
          }
          markers={markers}
          bottomInset={insets.bottom}
          onPress={handlePress}
          onCameraChange={camera.reportCamera}
        />
      )}
      {hasCenterPin && (
        <View style={[StyleSheet.absoluteFill, styles.centerPin]}>
          <PinMarker isHighlighted />
        </View>
      )}
      <View style={[styles.bottomControls, { bottom: insets.bottom + spacing.md }]}>
        {property && <DataCredit fetchedAt={property.fetchedAt} />}
        {hasButtons && (
          <View style={styles.column}>
            {hasCenterPin && <ZoomButtons onScaleWidth={camera.scaleWidth} />}
            <LocateButton location={location} onLocate={camera.showPosition} />
          </View>
        )}
      </View>
      <View style={[styles.topControls, { marginTop: insets.top }]}>
        <View style={[styles.column, styles.search]}>
          {search ? <PropertySearchField search={search} /> : <OfflineTag />}
        </View>
        {hasButtons && <LayerButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  centerPin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  topControls: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bottomControls: {
    position: 'absolute',
    left: LOGO_WIDTH,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  search: { flex: 1 },
});
