// Changes the firm's closed days, after showing the tasks that this would cancel or move.
import {
  closedDaysApi,
  t,
  type ClosedDays,
  type ClosureRule,
} from '@vanward/shared';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import { useConfirmAffected } from '../../../../components/clients/useConfirmAffected';
import type { Option } from '../../../../components/ui';
import { useHttp } from '../../../../hooks/server/useHttp';

export const ruleOptions = (): Option<ClosureRule>[] => [
  { value: 'skip', label: t('Skip them') },
  { value: 'before', label: t('Move them to the open day before') },
  { value: 'after', label: t('Move them to the open day after') },
];

export interface ClosedSheetProps {
  closed: ClosedDays;
  onClose: () => void;
}

export function useSetClosedDays(onSaved?: () => void) {
  const http = useHttp();
  const write = useClientWrites();
  const confirmAffected = useConfirmAffected();

  return async (body: ClosedDays) => {
    if (
      !(await confirmAffected(await http.call(closedDaysApi.preview, { body })))
    )
      return;
    await write(closedDaysApi.set, { body });
    onSaved?.();
  };
}
