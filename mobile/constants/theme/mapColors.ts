/** Overlays follow the map's layer, and are the same in both colour schemes. */
export const mapLayerColors = {
  satellite: {
    background: '#1B3320',
    boundary: '#FBBF24',
    outline: '#FFFFFF',
    // Dark enough for white outlines to show on the blank tiles of an offline map.
    fill: 'rgba(11, 31, 18, 0.28)',
    selectedFill: 'rgba(95, 208, 138, 0.42)',
  },
  base: {
    background: '#E4EEDC',
    boundary: '#B45309',
    outline: '#0F4A2F',
    fill: 'rgba(15, 74, 47, 0.1)',
    selectedFill: 'rgba(95, 208, 138, 0.5)',
  },
} as const;

export const mapMarkerColors = {
  light: '#FFFFFF',
  dark: '#0B1F12',
  highlight: '#FBBF24',
  labelFill: '#14301E',
  position: '#3B82F6',
  accuracy: 'rgba(59, 130, 246, 0.25)',
} as const;
