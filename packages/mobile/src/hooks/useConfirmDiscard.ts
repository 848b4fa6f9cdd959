// The question asked before typed text is thrown away.
import { t } from '@vanward/shared';
import { useCallback } from 'react';
import { useConfirm } from '../context/overlayContext';

export function useConfirmDiscard() {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('Discard your changes?'),
        message: t('What you entered has not been saved.'),
        confirmLabel: t('Discard'),
        cancelLabel: t('Keep editing'),
        destructive: true,
      }),
    [confirm]
  );
}
