// Remembers where a control was on screen when it opened a popover.
import { useRef, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';

export function useAnchor() {
  const ref = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  return {
    ref,
    anchor,
    open: () =>
      ref.current?.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height })
      ),
    close: () => setAnchor(null),
  };
}
