// Hears a scanner that types, in a browser, while no field has the focus.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** A stray key is forgotten after this long. */
const LONGEST_GAP_MS = 2000;

export function useKeyboardScanner(onScan: (code: string) => void) {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    let typed = '';
    let lastMs = 0;
    function handleKey(event: KeyboardEvent) {
      const { key, target, timeStamp } = event;
      if (
        (target as Element).closest('input,textarea') ||
        event.ctrlKey ||
        event.metaKey
      )
        return;
      if (timeStamp - lastMs > LONGEST_GAP_MS) typed = '';
      lastMs = timeStamp;
      const ends = typed !== '' && (key === 'Enter' || key === 'Tab');
      if (!ends && (key.length > 1 || typed + key === ' ')) return;
      // Its Enter and spaces must not press the button that has the focus.
      event.preventDefault();
      event.stopPropagation();
      if (ends) handleScan(typed);
      typed = ends ? '' : typed + key;
    }
    window.addEventListener('keydown', handleKey, true);
    return () => window.removeEventListener('keydown', handleKey, true);
  }, []);
}
