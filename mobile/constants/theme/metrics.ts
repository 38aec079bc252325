export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = {
  tag: 8,
  tile: 12,
  field: 14,
  button: 16,
  card: 20,
  sheet: 24,
  hero: 28,
  full: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
  // The light line marks the edge in the dark scheme, where a shadow does not show.
  bottomBar: { boxShadow: '0 -1px 0 rgba(255, 255, 255, 0.12), 0 -4px 12px rgba(0, 0, 0, 0.06)' },
} as const;

/** The minimum width and height of a control, in points. */
export const TOUCH_TARGET = 48;
