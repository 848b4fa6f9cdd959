// Undoes a whole import, after asking.
import { importApi, t, type ImportSummary } from '@vanward/shared';
import { useConfirm } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { LONG_CALL } from './usePreviewCall';

export function useUndoImport(onUndone?: () => unknown) {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [undo] = useApiMutation(importApi.undo, importApi.list);
  return async ({ id }: ImportSummary) => {
    const sure = await confirm({
      title: t('Undo this import?'),
      message: t(
        'The tasks that it added are cancelled, and those that it updated go back to how they were.'
      ),
      confirmLabel: t('Undo the import'),
      cancelLabel: t('Keep it'),
      destructive: true,
    });
    if (sure)
      await attempt(
        () => undo({ params: { id } }, LONG_CALL).then(onUndone),
        t('Import undone')
      );
  };
}
