// Asks before a screen with unsaved work is left, by any way out.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirmDiscard } from './useConfirmDiscard';

const holdPage = (event: Event) => event.preventDefault();

/** Gives a function that lifts the guard, for once the work is saved. */
export function useGuardedExit(dirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const lifted = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (lifted.current) leave();
    else void confirmDiscard().then(discard => discard && leave());
  });
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    window.addEventListener('beforeunload', holdPage);
    return () => window.removeEventListener('beforeunload', holdPage);
  }, [dirty]);

  return () => {
    lifted.current = true;
  };
}
