import { useRef, useState, type DOMAttributes, type MouseEvent, type PointerEvent } from 'react';

import { scaleCamera, type Camera, type ViewSize } from '@/domain/mapCamera';
import type { MapViewProps } from '@/services/map/types';

import { convertFromScreen, type ScreenPoint, type Viewport } from './viewport';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_ZOOM_RATE = 0.003;

type Gesture = { startViewport: Viewport; startPoints: ScreenPoint[]; movedCamera?: Camera };

type PanZoom = {
  viewport: Viewport;
  setSize: (size: ViewSize) => void;
  handlers: DOMAttributes<HTMLElement>;
};

function getEventPoint({ currentTarget, clientX, clientY }: MouseEvent<HTMLElement>): ScreenPoint {
  const { left, top, width } = currentTarget.getBoundingClientRect();
  const frameScale = width / currentTarget.offsetWidth;
  return { x: (clientX - left) / frameScale, y: (clientY - top) / frameScale };
}

const getDistancePx = (a: ScreenPoint, b: ScreenPoint): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Returns the camera that shows at `to` what was at `from`, with its width scaled. */
function moveCamera(
  viewport: Viewport,
  [from, to]: [ScreenPoint, ScreenPoint],
  widthFactor: number,
): Camera {
  const { camera, size } = viewport;
  const { widthM } = scaleCamera(camera, widthFactor);
  const factor = widthM / camera.widthM;
  const center = convertFromScreen(viewport, {
    x: from.x + (size.width / 2 - to.x) * factor,
    y: from.y + (size.height / 2 - to.y) * factor,
  });
  // The projection fails at the poles.
  return { center: { ...center, lat: Math.min(Math.max(center.lat, -80), 80) }, widthM };
}

/** Pans with one pointer, and zooms with two or with the wheel. */
export function usePanZoom({
  targetCamera,
  onPress,
  onCameraChange,
}: Pick<MapViewProps, 'targetCamera' | 'onPress' | 'onCameraChange'>): PanZoom {
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const [moved, setMoved] = useState<{ from: Camera; to: Camera }>();
  const pointers = useRef(new Map<number, ScreenPoint>());
  const gesture = useRef<Gesture>(undefined);
  const viewport = { camera: moved?.from === targetCamera ? moved.to : targetCamera, size };

  function restartGesture(movedCamera?: Camera): void {
    const startViewport = { camera: movedCamera ?? viewport.camera, size };
    gesture.current = { startViewport, startPoints: [...pointers.current.values()], movedCamera };
  }

  function movePointer(event: PointerEvent<HTMLElement>): void {
    if (!gesture.current || !pointers.current.has(event.pointerId)) return;
    pointers.current.set(event.pointerId, getEventPoint(event));
    const {
      startViewport,
      startPoints: [firstStart, secondStart],
      movedCamera,
    } = gesture.current;
    const [first, second] = pointers.current.values();
    if (!firstStart || !first) return;
    if (!movedCamera && !second && getDistancePx(firstStart, first) < DRAG_THRESHOLD_PX) return;

    event.currentTarget.setPointerCapture(event.pointerId);
    const widthFactor =
      secondStart && second
        ? getDistancePx(firstStart, secondStart) / getDistancePx(first, second)
        : 1;
    gesture.current.movedCamera = moveCamera(startViewport, [firstStart, first], widthFactor);
    setMoved({ from: targetCamera, to: gesture.current.movedCamera });
  }

  function releasePointer({ pointerId }: PointerEvent): void {
    if (!pointers.current.delete(pointerId)) return;
    const movedCamera = gesture.current?.movedCamera;
    if (movedCamera) onCameraChange(movedCamera);
    restartGesture(movedCamera);
  }

  return {
    viewport,
    setSize,
    handlers: {
      onPointerDown(event) {
        pointers.current.set(event.pointerId, getEventPoint(event));
        restartGesture();
      },
      onPointerMove: movePointer,
      onPointerUp: releasePointer,
      onPointerCancel: releasePointer,
      onPointerLeave: releasePointer,
      onClick(event) {
        if (!gesture.current?.movedCamera)
          onPress(convertFromScreen(viewport, getEventPoint(event)));
      },
      onWheel(event) {
        const point = getEventPoint(event);
        const camera = moveCamera(
          viewport,
          [point, point],
          Math.exp(event.deltaY * WHEEL_ZOOM_RATE),
        );
        setMoved({ from: targetCamera, to: camera });
        onCameraChange(camera);
      },
    },
  };
}
