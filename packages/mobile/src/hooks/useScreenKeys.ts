// Keys pressed anywhere on the screen in view, outside its fields and dialogs. Only a browser sends them.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useStableHandler } from './useStableHandler';

export function useScreenKeys(onKey: (event: KeyboardEvent) => void) {
  const handleKey = useStableHandler((event: KeyboardEvent) => {
    // eslint-disable-next-line words/untranslated -- It is CSS.
    if (!(event.target as Element).closest('input, textarea, [aria-modal]'))
      onKey(event);
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.addEventListener('keydown', handleKey);
      return () => document.removeEventListener('keydown', handleKey);
    }, [handleKey])
  );
}
