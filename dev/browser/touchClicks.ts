/**
 * On a phone, a touch presses only the view where it began. Chromium clicks whatever is under
 * the finger when it lifts, such as a sheet that a long press has just opened.
 */
export function suppressRetargetedClicks(): void {
  let wasDialogOpen = false;
  const isDialogOpen = (): boolean => document.querySelector('[aria-modal]') !== null;
  window.addEventListener('pointerdown', () => (wasDialogOpen = isDialogOpen()), true);
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && !wasDialogOpen && isDialogOpen()) {
        event.stopPropagation();
      }
    },
    true,
  );
}
