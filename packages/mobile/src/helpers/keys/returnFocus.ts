// Gives the keyboard's focus back to a control, if it went missing with a sheet or screen that closed.
import { Platform } from 'react-native';

let lastOnScreen: HTMLElement | null = null;

/** The focused control and, in case that is in a sheet that is about to close, what opened that sheet. */
export function findOpeners() {
  if (Platform.OS !== 'web') return [];
  const control = document.activeElement as HTMLElement;
  if (!control.closest('[aria-modal]')) lastOnScreen = control;
  return [control, lastOnScreen];
}

export function returnFocus(...openers: (HTMLElement | null)[]) {
  const control = openers.find(opener => opener?.isConnected);
  if (!control) return;
  // What lay beneath takes no focus until it has been drawn again.
  requestAnimationFrame(() => {
    if (document.activeElement === document.body)
      control.focus({ preventScroll: true });
  });
}
