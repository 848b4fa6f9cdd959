// iOS can neither present nor dismiss anything beneath a modal, so what follows one waits until it has gone.
import { useState } from 'react';
import { Platform } from 'react-native';

/** Gives the props for the modal, and a function that closes it and then runs `next`. */
export function useAfterDismissal() {
  const [waiting, setWaiting] = useState<{ next: () => void } | null>(null);
  return {
    modalProps: {
      visible: !waiting,
      onDismiss() {
        setWaiting(null);
        waiting?.next();
      },
    },
    dismissThen: (next: () => void) =>
      Platform.OS === 'ios' ? setWaiting({ next }) : next(),
  };
}
