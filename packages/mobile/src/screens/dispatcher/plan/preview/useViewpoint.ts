// Which part of a proposal the list and the map are showing.
import type { Proposal } from '@vanward/shared';
import { useState } from 'react';

interface Shown {
  side: 'before' | 'after';
  tab: 'routes' | 'left_out';
  /** The driver whose route alone is drawn, with its stops listed. */
  driverId?: string;
  taskId?: string;
}

const WHOLE_PLAN: Shown = { side: 'after', tab: 'routes' };

/** Each proposal is first shown whole. */
export function useViewpoint(proposal?: Proposal) {
  const [kept, keep] = useState({ proposal, shown: WHOLE_PLAN });
  const shown = kept.proposal === proposal ? kept.shown : WHOLE_PLAN;
  const show = (next: Shown) => keep({ proposal, shown: next });
  return {
    ...shown,
    showSide: (side: Shown['side']) => show({ ...shown, side }),
    showTab: (tab: Shown['tab']) => show({ ...WHOLE_PLAN, tab }),
    showDriver: (driverId?: string) =>
      show({ ...shown, driverId, taskId: undefined }),
    showTask: (taskId: string) => {
      const driverId = proposal?.routes.find(route =>
        route.taskIds.includes(taskId)
      )?.driverId;
      show({
        side: 'after',
        tab: driverId ? 'routes' : 'left_out',
        driverId,
        taskId,
      });
    },
  };
}
export type Viewpoint = ReturnType<typeof useViewpoint>;
