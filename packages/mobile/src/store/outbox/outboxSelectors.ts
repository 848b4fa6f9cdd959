// Reads the outbox.
import { createSelector } from '@reduxjs/toolkit';
import { t } from '@vanward/shared';
import { selectOffline } from '../connectionSlice';
import type { RootState } from '../types';
import { isUnsent } from './entries';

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
  work.filter(isUnsent)
);

export const selectRefusedWork = createSelector([selectWork], work =>
  work.filter(({ refusal }) => refusal !== undefined)
);

export function selectUnsentWarning(state: RootState) {
  const updates = selectUnsentWork(state).length;
  const points = selectStrandedPointCount(state);
  const sentences = [
    updates > 0 &&
      t(
        '{count, plural, one {Not sent yet: # update.} other {Not sent yet: # updates.}}',
        { count: updates }
      ),
    points > 0 &&
      t(
        '{count, plural, one {# location point is waiting.} other {# location points are waiting.}}',
        { count: points }
      ),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
