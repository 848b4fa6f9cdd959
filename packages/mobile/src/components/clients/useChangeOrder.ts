// Changes a standing order, after showing the tasks that this would cancel or move.
import {
  standingOrderApi,
  type OrderTerms,
  type StandingOrder,
} from '@vanward/shared';
import { isEqual } from '../../helpers/differences';
import { useClientWrites } from './useClientWrites';
import { useConfirmAffected } from './useConfirmAffected';
import { useHttp } from '../../hooks/server/useHttp';

export function useChangeOrder(onChanged: () => void) {
  const http = useHttp();
  const write = useClientWrites();
  const confirmAffected = useConfirmAffected();

  return async (
    { id, version }: StandingOrder,
    changes: Partial<OrderTerms>
  ) => {
    if (isEqual(changes, {})) return onChanged();
    const params = { id };
    const affected = await http.call(standingOrderApi.preview, {
      params,
      body: changes,
    });
    if (!(await confirmAffected(affected))) return;
    await write(standingOrderApi.update, {
      params,
      body: { ...changes, version },
    });
    onChanged();
  };
}
