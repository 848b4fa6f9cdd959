// Reads the outbox.
import { createSelector } from '@reduxjs/toolkit';
import { countOf } from '@vanward/shared';
import { selectOffline } from '../connectionSlice';
import type { RootState } from '../types';
import { isWaiting } from './entries';

export const selectOutboxRestored = ({ outbox }: RootState) => outbox.restored;
export const selectWork = ({ outbox }: RootState) => outbox.work;
export const selectUnsentPointCount = ({ outbox }: RootState) =>
  outbox.points.length;

/** While online there are always a few points about to go, which are no concern. */
export const selectStrandedPointCount = (state: RootState) =>
  selectOffline(state) ? selectUnsentPointCount(state) : 0;

export const selectUnsentWork = createSelector([selectWork], work =>
  work.filter(isWaiting)
);

export const selectRefusedWork = createSelector([selectWork], work =>
  work.filter(({ refusal }) => refusal !== undefined)
);

export function selectUnsentWarning(state: RootState) {
  const updates = selectUnsentWork(state).length;
  const points = selectStrandedPointCount(state);
  const unsent = [
    updates && countOf(updates, 'update'),
    points && countOf(points, 'location point'),
  ].filter(Boolean);
  return unsent.length > 0 ? `Not sent yet: ${unsent.join(' and ')}.` : null;
}
