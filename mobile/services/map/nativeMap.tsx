import Constants from 'expo-constants';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { convertToCamera, convertToLatLng, convertToPosition, convertToRegion } from './region';
import type { MapPolygon, MapService, MapViewProps } from './types';

const CAMERA_ANIMATION_MS = 350;

// An iOS build without a key lacks Google's SDK, and shows Apple's map.
const HAS_GOOGLE_MAPS =
  Platform.OS === 'android' || Constants.expoConfig?.extra?.hasIosGoogleMapsKey === true;

const NativePolygon = memo(function NativePolygon({ polygon }: { polygon: MapPolygon }) {
  return (
    <Polygon
      coordinates={polygon.outline.map(convertToLatLng)}
      holes={polygon.holes.map((hole) => hole.map(convertToLatLng))}
      fillColor={polygon.fillColor}
      strokeColor={polygon.strokeColor}
      strokeWidth={polygon.strokeWidth}
      zIndex={polygon.zIndex}
      tappable={false}
    />
  );
});

function NativeMapView({
  layer,
  targetCamera,
  polygons,
  circle,
  markers,
  bottomInset,
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(targetCamera));
  const [isReady, setIsReady] = useState(false);
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  // The native view drops camera commands until it is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(targetCamera), animationMs);
  }, [animationMs, isReady, targetCamera]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={HAS_GOOGLE_MAPS ? PROVIDER_GOOGLE : undefined}
      mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      // Equal padding keeps the camera's centre in the middle. Android needs a ready map to set it.
      mapPadding={
        isReady ? { top: bottomInset, bottom: bottomInset, left: 0, right: 0 } : undefined
      }
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => {
        if (isReady && region.longitudeDelta > 0) onCameraChange(convertToCamera(region));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress(convertToPosition(nativeEvent.coordinate));
      }}
    >
      {polygons.map((polygon) => (
        <NativePolygon key={polygon.id} polygon={polygon} />
      ))}
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.fillColor}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker.position)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={marker.zIndex}
          accessibilityLabel={marker.label}
          stopPropagation
          onPress={() => (marker.onPress ? marker.onPress() : onPress(marker.position))}
        >
          {/* A marker takes its size from its first native child, so that must not be flattened. */}
          <View collapsable={false}>{marker.content}</View>
        </Marker>
      ))}
    </MapView>
  );
}

export const nativeMap: MapService = { View: NativeMapView };
