// The pictures and money of a driver's stops: the server's, with whatever is still in the outbox.
import { createSelector } from '@reduxjs/toolkit';
import { dateIn, isMistake, type Payment, type Proof } from '@vanward/shared';
import type { StoredFile } from '../../device/types';
import { selectLatestTasks, selectZone } from '../driver/driverSelectors';
import { selectProofs } from '../live/liveSelectors';
import { selectWork } from '../outbox/outboxSelectors';
import { selectMember } from '../session/sessionSlice';
import type { RootState } from '../types';

export interface Picture extends Pick<Proof, 'id' | 'kind' | 'taskId'> {
  at: string;
  /** This device's copy, where it has one. */
  file: StoredFile | Proof;
  /** This driver took it. */
  own: boolean;
}

export const selectPictures = createSelector(
  [selectWork, selectProofs, selectMember],
  (all, proofs, member) => {
    const work = all.filter(({ refusal }) => !refusal);
    const removedIds = work
      .filter(entry => entry.kind === 'photo-removal')
      .map(({ photoId }) => photoId);
    const local: Picture[] = work
      .filter(entry => 'file' in entry)
      .map(entry => ({ ...entry, own: true }));
    const fetched: Picture[] = proofs
      .filter(proof => !local.some(({ id }) => id === proof.id))
      .map(proof => ({
        ...proof,
        at: proof.takenAt,
        file: proof,
        own: proof.uploadedBy === member?.id,
      }));
    return [...local, ...fetched]
      .filter(({ id }) => !removedIds.includes(id))
      .sort((a, b) => a.at.localeCompare(b.at));
  }
);

export const ownPhotoIds = (pictures: Picture[], taskId: string) =>
  pictures
    .filter(
      picture =>
        picture.taskId === taskId && picture.kind === 'photo' && picture.own
    )
    .map(({ id }) => id);

/** The driver's own report of a task takes the place of the office's. */
export const selectMyPayments = createSelector(
  [
    ({ live }: RootState) => live.payments,
    selectWork,
    selectLatestTasks,
    selectMember,
    selectZone,
  ],
  (known, work, tasks, member, zone): Payment[] => {
    const taskOf = (taskId: string) => tasks.find(({ id }) => id === taskId);
    const pending = work.flatMap(entry => {
      if (entry.kind !== 'step' || entry.refusal || entry.id in known)
        return [];
      const { amountCollected, paymentMethod } = entry.action.outcome ?? {};
      if (!amountCollected) return [];
      return {
        id: entry.id,
        taskId: entry.taskId,
        title: entry.taskTitle,
        driverId: member?.id ?? null,
        date: taskOf(entry.taskId)?.date ?? dateIn(entry.at, zone),
        amount: amountCollected,
        method: paymentMethod ?? 'cash',
        mistake: false,
      };
    });
    const others = Object.values(known).filter(
      ({ taskId }) => !pending.some(own => own.taskId === taskId)
    );
    return [...others, ...pending].map(payment => {
      const task = taskOf(payment.taskId);
      return task && isMistake(task) ? { ...payment, mistake: true } : payment;
    });
  }
);
