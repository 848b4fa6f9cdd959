// A ref that gives its view the keyboard's focus, which only a browser has.
import { Platform, type View } from 'react-native';

export function takeFocus(view: View | null) {
  if (Platform.OS !== 'web' || !view) return;
  view.focus();
  // A dialog beneath holds on to the focus until the new layer has shown.
  if (!Object.is(document.activeElement, view))
    requestAnimationFrame(() => view.focus());
}
