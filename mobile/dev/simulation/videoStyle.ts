import type { CSSProperties } from 'react';

/** Makes a `<video>` element fill its parent. */
export function getVideoStyle(objectFit: 'contain' | 'cover'): CSSProperties {
  return { position: 'absolute', width: '100%', height: '100%', objectFit };
}
