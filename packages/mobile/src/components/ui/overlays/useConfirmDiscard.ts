// The question asked before typed text is thrown away.
import { useCallback } from 'react';
import { useConfirm } from './overlayContext';

export function useConfirmDiscard() {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }),
    [confirm]
  );
}
