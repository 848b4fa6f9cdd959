// A stop's signature and photos, from this device where it has them and from the server otherwise.
import type { Proof, Task } from '@vanward/shared';
import type { ViewableFile } from '../../../components/files';
import { useMember } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectProofs } from '../../../store/live/liveSelectors';
import { selectWork } from '../../../store/outbox/outboxSelectors';

export interface Picture extends Pick<Proof, 'id' | 'kind' | 'taskId'> {
  at: string;
  file: ViewableFile;
  /** This driver took it. */
  own: boolean;
}

export function useProof({ id: taskId, state }: Task) {
  const member = useMember();
  const work = useAppSelector(selectWork);
  const taken = work.filter(entry => 'file' in entry);
  const removedIds = work
    .filter(entry => entry.kind === 'photo-removal')
    .filter(({ refusal }) => !refusal)
    .map(({ photoId }) => photoId);
  const local: Picture[] = taken
    .filter(({ refusal }) => !refusal)
    .map(entry => ({ ...entry, own: true }));
  const fetched: Picture[] = useAppSelector(selectProofs)
    .filter(proof => !local.some(({ id }) => id === proof.id))
    .map(proof => ({
      ...proof,
      at: proof.takenAt,
      file: proof,
      own: proof.uploadedBy === member.id,
    }));
  const pictures = [...local, ...fetched]
    .filter(picture => picture.taskId === taskId)
    .filter(({ id }) => !removedIds.includes(id))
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
