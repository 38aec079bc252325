/** A longer press holds the straps until it ends. A shorter one holds them until the next press. */
const MIN_HOLD_MS = 400;

/**
 * A mouse cannot hold two straps, so the space bar and a mouse press on either strap operate the
 * Record screen's hands-free button. Returns a function that removes the listeners.
 */
export function addStrapShortcuts(): () => void {
  let pressStartMs: number | undefined;

  function toggleHandsFree(): void {
    document.querySelector<HTMLElement>('[data-testid="hands-free"] [role="button"]')?.click();
  }

  function handlePressStart(event: Event): void {
    event.preventDefault();
    event.stopPropagation();
    if (pressStartMs !== undefined) return;
    pressStartMs = event.timeStamp;
    toggleHandsFree();
  }

  function handlePressEnd(event: Event): void {
    if (pressStartMs === undefined) return;
    event.preventDefault();
    if (event.timeStamp - pressStartMs >= MIN_HOLD_MS) toggleHandsFree();
    pressStartMs = undefined;
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const hasStraps = document.querySelector('[data-testid="strap"]') !== null;
    if (event.code === 'Space' && hasStraps) handlePressStart(event);
  }

  function handlePointerDown(event: PointerEvent): void {
    const isOnStrap = (event.target as Element).closest('[data-testid="strap"]') !== null;
    if (event.pointerType === 'mouse' && isOnStrap) handlePressStart(event);
  }

  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('keyup', handlePressEnd, options);
  window.addEventListener('pointerdown', handlePointerDown, options);
  window.addEventListener('pointerup', handlePressEnd, options);
  return () => abortController.abort();
}
