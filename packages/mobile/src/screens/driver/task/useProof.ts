// A stop's signature and photos, and how many of them the server refused.
import type { Task } from '@vanward/shared';
import { selectPictures } from '../../../store/door/doorSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectRefusedWork } from '../../../store/outbox/outboxSelectors';

export function useProof({ id: taskId, state }: Task) {
  const pictures = useAppSelector(selectPictures).filter(
    picture => picture.taskId === taskId
  );
  return {
    signature:
      state === 'completed'
        ? pictures.findLast(({ kind }) => kind === 'signature')
        : undefined,
    photos: pictures.filter(({ kind }) => kind === 'photo'),
    refusedCount: useAppSelector(selectRefusedWork).filter(
      entry => 'file' in entry && entry.taskId === taskId
    ).length,
  };
}
