import { memo, type CSSProperties, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker, MapPolygon, MapService, MapViewProps } from '@/services/map/types';

import { Terrain } from './Terrain';
import { usePanZoom } from './usePanZoom';
import { convertToScreen, formatPath, getWorldTransform, WORLD } from './viewport';

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

const Polygons = memo(function Polygons({ polygons }: { polygons: readonly MapPolygon[] }) {
  return [...polygons]
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ id, outline, holes, fillColor, strokeColor, strokeWidth }) => (
      <path
        key={id}
        data-testid={id}
        d={[outline, ...holes].map((ring) => `${formatPath(ring.map(WORLD.project))}Z`).join('')}
        fill={fillColor}
        fillRule="evenodd"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    ));
});

function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  const { label, content, onPress } = marker;
  return onPress ? (
    <Pressable role="button" aria-label={label} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View role="img" aria-label={label}>
      {content}
    </View>
  );
}

function SvgMapView({
  layer,
  polygons,
  circle,
  markers,
  ...cameraProps
}: MapViewProps): ReactElement {
  const { viewport, setSize, handlers } = usePanZoom(cameraProps);
  const circleCenter = circle && WORLD.project(circle.center);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {viewport.size.width > 0 && (
        <div data-testid="map" data-layer={layer} style={SURFACE_STYLE} {...handlers}>
          <svg width="100%" height="100%" aria-hidden>
            <g transform={getWorldTransform(viewport)}>
              <Terrain layer={layer} viewport={viewport} />
              <Polygons polygons={polygons} />
              {circleCenter && (
                <circle
                  cx={circleCenter.x}
                  cy={circleCenter.y}
                  r={circle.radiusM}
                  fill={circle.fillColor}
                />
              )}
            </g>
          </svg>
          {markers.map((marker) => {
            const { x, y } = convertToScreen(viewport, marker.position);
            return (
              <div
                key={marker.id}
                style={{
                  position: 'absolute',
                  left: x,
                  top: y,
                  width: 'max-content',
                  zIndex: marker.zIndex,
                  translate: '-50% -50%',
                }}
              >
                <MarkerContent marker={marker} />
              </div>
            );
          })}
        </div>
      )}
    </View>
  );
}

/** Draws the map over invented terrain, since a browser has no react-native-maps. */
export const svgMap: MapService = { View: SvgMapView };
