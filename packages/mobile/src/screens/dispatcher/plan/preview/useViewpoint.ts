// Which part of a proposal the list and the map are showing.
import type { LeftOutCause, Proposal } from '@vanward/shared';
import { useState } from 'react';

interface Shown {
  side: 'before' | 'after';
  tab: 'routes' | 'left_out';
  /** The driver whose route alone is drawn, with its stops listed. */
  driverId?: string;
  /** The cause whose left-out stops are listed. */
  cause?: LeftOutCause;
  taskId?: string;
}

const WHOLE_PLAN: Shown = { side: 'after', tab: 'routes' };

/** A new plan is first shown whole. After a remedy, what it still leaves out stays in view. */
const firstShown = (proposal?: Proposal): Shown =>
  proposal?.adjustments.length && proposal.leftOut.length
    ? { ...WHOLE_PLAN, tab: 'left_out' }
    : WHOLE_PLAN;

export function useViewpoint(proposal?: Proposal) {
  const [kept, keep] = useState({ proposal, shown: WHOLE_PLAN });
  const shown = kept.proposal === proposal ? kept.shown : firstShown(proposal);
  const show = (next: Shown) => keep({ proposal, shown: next });
  return {
    ...shown,
    showSide: (side: Shown['side']) => show({ ...shown, side }),
    showTab: (tab: Shown['tab']) => show({ ...WHOLE_PLAN, tab }),
    showDriver: (driverId?: string) =>
      show({ ...shown, driverId, taskId: undefined }),
    showCause: (cause?: LeftOutCause) =>
      show({ ...shown, cause, taskId: undefined }),
    showTask: (taskId: string) => {
      const driverId = proposal?.routes.find(route =>
        route.taskIds.includes(taskId)
      )?.driverId;
      show({
        side: 'after',
        tab: driverId ? 'routes' : 'left_out',
        driverId,
        cause: proposal?.unplanned.find(stop => stop.taskId === taskId)?.cause,
        taskId,
      });
    },
  };
}
export type Viewpoint = ReturnType<typeof useViewpoint>;
