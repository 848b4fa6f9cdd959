// Reads the outbox.
import { createSelector } from '@reduxjs/toolkit';
import { plural } from '@vanward/shared';
import { selectOffline } from '../connectionSlice';
import type { RootState } from '../types';
import { isWaiting } from './entries';

export const selectOutboxRestored = ({ outbox }: RootState) => outbox.restored;
export const selectWork = ({ outbox }: RootState) => outbox.work;
export const selectUnsentPointCount = ({ outbox }: RootState) =>
  outbox.points.length;

/** While sending works there are always a few points about to go, which are no concern. */
export const selectStrandedPointCount = (state: RootState) =>
  selectOffline(state) || state.outbox.trailFailing
    ? selectUnsentPointCount(state)
    : 0;

export const selectUnsentWork = createSelector([selectWork], work =>
  work.filter(isWaiting)
);

export const selectRefusedWork = createSelector([selectWork], work =>
  work.filter(({ refusal }) => refusal !== undefined)
);

export function selectUnsentWarning(state: RootState) {
  const updates = selectUnsentWork(state).length;
  const points = selectStrandedPointCount(state);
  const sentences = [
    updates > 0 &&
      plural(updates, {
        one: 'Not sent yet: 1 update.',
        other: count => `Not sent yet: ${count} updates.`,
      }),
    points > 0 &&
      plural(points, {
        one: '1 location point is waiting.',
        other: count => `${count} location points are waiting.`,
      }),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
