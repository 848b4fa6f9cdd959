// What the keys that are held during a press do to the selection.
import type { GestureResponderEvent } from 'react-native';

/** `only` replaces the selection, `toggle` adds or removes one, and `range` reaches from the last one picked. */
export type PickMode = 'only' | 'toggle' | 'range';

export function pickMode(event: GestureResponderEvent, usual: PickMode) {
  const { shiftKey, ctrlKey, metaKey } =
    event.nativeEvent as object as Partial<MouseEvent>;
  if (shiftKey) return 'range';
  return ctrlKey || metaKey ? 'toggle' : usual;
}
