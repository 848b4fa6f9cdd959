import { expect, test } from 'vitest';
import {
  doorSlice,
  draftChanged,
  loadReported,
  parcelsTicked,
  selectDraft,
} from '../doorSlice';

test('a parcel that turns up and is loaded no longer stands as short at the door', () => {
  const task = { id: 'sofa', date: '2027-01-11' };
  const damaged = { quantity: 1, reason: 'damaged' as const };
  const door = [
    draftChanged({
      task,
      changes: {
        counts: { legs: { quantity: 0, reason: 'short' }, cushions: damaged },
        note: 'Ring twice',
      },
    }),
    parcelsTicked([{ task, id: 'legs', quantity: 4 }]),
    loadReported([task]),
  ].reduce(doorSlice.reducer, doorSlice.getInitialState());

  const { counts, note } = selectDraft({ door }, task);
  expect(counts).toEqual({ cushions: damaged });
  expect(note).toBe('Ring twice');
});
