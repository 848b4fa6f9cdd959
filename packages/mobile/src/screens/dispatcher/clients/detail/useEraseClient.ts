// Erases a client, after saying what goes and what stays.
import { clientApi, plural, type ClientDetail } from '@vanward/shared';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import { useConfirm } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';

export function useEraseClient(onErased: () => void) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const write = useClientWrites();

  return async ({ id, name, openTaskCount }: ClientDetail) => {
    const agreed = await confirm({
      title: `Erase ${name} for good?`,
      message:
        'Their name, address, contact details and notes go from every task, visit and record, and so do signatures, photos and documents. Their standing orders end. Days, times and figures stay. This cannot be undone.',
      warning:
        openTaskCount > 0
          ? plural(openTaskCount, {
              one: '1 open task will be cancelled.',
              other: count => `${count} open tasks will be cancelled.`,
            })
          : null,
      confirmLabel: 'Erase',
      destructive: true,
    });
    if (agreed)
      await attempt(
        () => write(clientApi.erase, { params: { id } }).then(onErased),
        'The client is erased'
      );
  };
}
