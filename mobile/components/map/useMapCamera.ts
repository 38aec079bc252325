import { useState } from 'react';

import type { Bounds } from '@/domain/geometry';
import {
  FINLAND_BOUNDS,
  fitCamera,
  getSurroundings,
  isSameCamera,
  scaleCamera,
  type Camera,
  type ViewInsets,
  type ViewSize,
} from '@/domain/mapCamera';
import type { Position } from '@/types/api';

type CameraState = {
  focus?: Bounds;
  /** What stays fitted when the view resizes. Absent once the user has moved the map. */
  fittedBounds?: Bounds;
  isWaitingForPosition: boolean;
  size?: ViewSize;
  target?: Camera;
  visible?: Camera;
};

export type MapCamera = Pick<CameraState, 'size' | 'target' | 'visible'> & {
  setSize: (size: ViewSize) => void;
  reportCamera: (camera: Camera) => void;
  /** Moves to the user's position as soon as it is known. */
  showPosition: () => void;
  scaleWidth: (factor: number) => void;
};

/** Fits each new `focus`. Without a first one, shows Finland until the user's position is known. */
export function useMapCamera(
  focus: Bounds | undefined,
  insets: ViewInsets,
  userPosition: Position | undefined,
): MapCamera {
  const [state, setState] = useState<CameraState>({
    focus,
    fittedBounds: focus ?? FINLAND_BOUNDS,
    isWaitingForPosition: !focus,
  });

  function updateAndFit(patch: Partial<CameraState>): void {
    setState((previous) => {
      const next = { ...previous, ...patch };
      if (!next.fittedBounds || !next.size) return next;
      const target = fitCamera(next.fittedBounds, next.size, insets);
      return { ...next, target, visible: target };
    });
  }

  if (focus !== state.focus) {
    updateAndFit({ focus, fittedBounds: focus, isWaitingForPosition: false });
  } else if (state.isWaitingForPosition && userPosition) {
    updateAndFit({ fittedBounds: getSurroundings([userPosition]), isWaitingForPosition: false });
  }

  return {
    size: state.size,
    target: state.target,
    visible: state.visible,
    setSize({ width, height }) {
      // A hidden screen reports a size of zero.
      const isResized = width !== state.size?.width || height !== state.size.height;
      if (width > 0 && isResized) updateAndFit({ size: { width, height } });
    },
    reportCamera: (visible) =>
      setState((previous) => {
        const { target = visible } = previous;
        if (isSameCamera(target, visible)) return { ...previous, visible };
        // A native map reports a view of the whole country inexactly, so only zooming in counts.
        const isWaitingForPosition =
          previous.isWaitingForPosition && visible.widthM > target.widthM / 2;
        return { ...previous, visible, fittedBounds: undefined, isWaitingForPosition };
      }),
    showPosition: () => setState((previous) => ({ ...previous, isWaitingForPosition: true })),
    scaleWidth(factor) {
      if (!state.visible) return;
      const target = scaleCamera(state.visible, factor);
      updateAndFit({ target, visible: target, fittedBounds: undefined });
    },
  };
}
