import { AccessibilityInfo } from 'react-native';

/** Lets a keyboard use the app's sheets: focus moves into a new one, and Escape closes it. */
export function enableSheetKeyboard(): void {
  // react-native-web omits this function, by which a sheet moves a screen reader to its title.
  AccessibilityInfo.sendAccessibilityEvent = view => {
    const title = view as unknown as HTMLElement;
    if (!title.closest('[aria-modal]')?.contains(document.activeElement)) {
      title.tabIndex = -1;
      title.focus();
    }
  };

  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      const topSheet = [...document.querySelectorAll('[aria-modal]')].at(-1);
      // A sheet's first button is Close.
      topSheet?.querySelector('button')?.click();
    }
  });
}
