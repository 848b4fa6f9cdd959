// Runs what a press asks for, and says in a toast how it went.
import { useCallback } from 'react';
import { useToast } from '../context/overlayContext';
import { errorMessage } from '../helpers/words/errorMessage';

export function useAttempt() {
  const toast = useToast();
  return useCallback(
    async (work: () => Promise<unknown>, done?: string) => {
      try {
        await work();
        if (done) toast({ message: done });
      } catch (error) {
        toast({ message: errorMessage(error), tone: 'trouble' });
      }
    },
    [toast]
  );
}
