// Gives the keyboard's focus back to whatever opened a sheet or panel, once that has closed.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export function useFocusReturn() {
  // Read while first drawing, before a field inside can take the focus.
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null
  );
  useEffect(
    () => () => {
      if (!opener) return;
      // The screen beneath takes no focus until it has been drawn again.
      requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener.focus();
      });
    },
    [opener]
  );
}
