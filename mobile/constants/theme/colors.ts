import type { Species } from '@/types/api';

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

export type Colors = {
  page: string;
  card: string;
  /** A panel inside a card or a sheet. */
  inset: string;
  text: string;
  textSecondary: string;
  divider: string;
  /** The outline of a field; at least 3:1 against `card`. */
  border: string;
  /** The unfilled part of a bar or a segmented control. */
  track: string;
  action: string;
  onAction: string;
  destructive: string;
  onDestructive: string;
  brand: string;
  /** Has enough contrast on dark surfaces only. */
  accent: string;
  onAccent: string;
  darkSurface: string;
  scrim: string;
  /** The fill of a control above a photograph, a video or a map. Text on it is legible over snow. */
  overlay: string;
  species: Record<Species, string>;
  tones: Record<Tone, { text: string; fill: string }>;
};

export const lightColors: Colors = {
  page: '#F3F6F4',
  card: '#FFFFFF',
  inset: '#F3F6F4',
  text: '#111827',
  textSecondary: '#4B5563',
  divider: '#EEF0F2',
  border: '#878F9B',
  track: '#E1E8E4',
  action: '#0F4A2F',
  onAction: '#FFFFFF',
  destructive: '#B91C1C',
  onDestructive: '#FFFFFF',
  brand: '#0F4A2F',
  accent: '#5FD08A',
  onAccent: '#0B1F12',
  darkSurface: '#0B1F12',
  scrim: 'rgba(4, 12, 7, 0.6)',
  overlay: 'rgba(11, 31, 18, 0.8)',
  species: { pine: '#D9772B', spruce: '#1F7A4D', birch: '#E3BE3C', other_broadleaf: '#7C8FB5' },
  tones: {
    neutral: { text: '#4B5563', fill: '#EBEEF0' },
    info: { text: '#1D4ED8', fill: '#DBEAFE' },
    warning: { text: '#92400E', fill: '#FEF3C7' },
    success: { text: '#065F46', fill: '#E0F3E8' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
  },
};

export const darkColors: Colors = {
  ...lightColors,
  page: '#0A130E',
  card: '#15231B',
  inset: '#0E1A13',
  text: '#F1F5F2',
  textSecondary: '#A9BAB0',
  divider: '#24352B',
  border: '#6B8074',
  track: '#334A3D',
  action: '#5FD08A',
  onAction: '#0B1F12',
  brand: '#124F33',
  scrim: 'rgba(0, 0, 0, 0.7)',
  species: { ...lightColors.species, spruce: '#3FA672' },
  tones: {
    neutral: { text: '#C3CFC8', fill: '#26362D' },
    info: { text: '#A5C8FF', fill: '#172C4D' },
    warning: { text: '#FCD77A', fill: '#3A2D0E' },
    success: { text: '#8BE3AE', fill: '#173D29' },
    danger: { text: '#FCA5A5', fill: '#451A1A' },
  },
};

/** For content on a brand or near-black surface, in either colour scheme. */
export const onDarkColors: Colors = {
  ...darkColors,
  page: lightColors.darkSurface,
  card: 'rgba(255, 255, 255, 0.12)',
  inset: 'rgba(0, 0, 0, 0.24)',
  text: '#FFFFFF',
  textSecondary: '#B7D3C6',
  divider: 'rgba(255, 255, 255, 0.16)',
  border: 'rgba(255, 255, 255, 0.5)',
  track: 'rgba(255, 255, 255, 0.16)',
};

/** The forest artwork, from the night sky down to the nearest trees. */
export const artworkColors = {
  sky: '#0B1F12',
  haze: '#14573A',
  horizon: '#3F8F63',
  treeRows: ['#4FA173', '#2C7C52', '#15583A', '#0B1F12'],
} as const;

/** The dot that shows a running camera. */
export const recordingIndicatorColor = '#EF4444';
