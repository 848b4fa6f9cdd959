// Erases a client, after saying what goes and what stays.
import { clientApi, t, type ClientDetail } from '@vanward/shared';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import { useConfirm } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';

export function useEraseClient(onErased: () => void) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const write = useClientWrites();

  return async ({ id, name, openTaskCount }: ClientDetail) => {
    const agreed = await confirm({
      title: t('Erase {client} for good?', { client: name }),
      message: t(
        'Their name, address, contact details and notes go from every task, visit and record, and so do signatures, photos and documents. Their standing orders end. Days, times and figures stay. This cannot be undone.'
      ),
      warning:
        openTaskCount > 0
          ? t(
              '{count, plural, one {# open task will be cancelled.} other {# open tasks will be cancelled.}}',
              { count: openTaskCount }
            )
          : null,
      confirmLabel: t('Erase'),
      destructive: true,
    });
    if (agreed)
      await attempt(
        () => write(clientApi.erase, { params: { id } }).then(onErased),
        t('The client is erased')
      );
  };
}
