// A stop's signature and photos, from this device where it has them and from the server otherwise.
import type { Proof, Task } from '@vanward/shared';
import type { ViewableFile } from '../../../components/files';
import { useAppSelector } from '../../../store/hooks';
import { selectProofs } from '../../../store/live/liveSelectors';
import { selectWork } from '../../../store/outbox/outboxSelectors';

interface Picture extends Pick<Proof, 'id' | 'kind' | 'taskId'> {
  at: string;
  file: ViewableFile;
}

export function useProof({ id: taskId, state }: Task) {
  const taken = useAppSelector(selectWork).filter(entry => 'file' in entry);
  const own: Picture[] = taken.filter(({ refusal }) => !refusal);
  const fetched: Picture[] = useAppSelector(selectProofs)
    .filter(proof => !own.some(({ id }) => id === proof.id))
    .map(proof => ({ ...proof, at: proof.takenAt, file: proof }));
  const pictures = [...own, ...fetched]
    .filter(picture => picture.taskId === taskId)
    .sort((a, b) => a.at.localeCompare(b.at));
  return {
    signature:
      state === 'completed'
        ? pictures.findLast(({ kind }) => kind === 'signature')
        : undefined,
    photos: pictures.filter(({ kind }) => kind === 'photo'),
    refusedCount: taken.filter(
      entry => entry.taskId === taskId && entry.refusal
    ).length,
  };
}
