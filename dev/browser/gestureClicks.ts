const MIN_DRAG_DISTANCE = 40;

/**
 * On a phone, a gesture is never also a press. Chromium sends a click when a mouse drag ends, and
 * when a finger lifts over a sheet that its long press has just opened.
 */
export function suppressGestureClicks(): void {
  const isDialogOpen = (): boolean => document.querySelector('[aria-modal]') !== null;
  let pressStart = { x: 0, wasDialogOpen: false };

  function recordPressStart(event: PointerEvent): void {
    pressStart = { x: event.clientX, wasDialogOpen: isDialogOpen() };
  }

  function filterClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const endsDrag = Math.abs(event.clientX - pressStart.x) > MIN_DRAG_DISTANCE;
    const endsLongPress = !pressStart.wasDialogOpen && isDialogOpen();
    if (isFromPointer && (endsDrag || endsLongPress)) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordPressStart, true);
  window.addEventListener('click', filterClick, true);
}
