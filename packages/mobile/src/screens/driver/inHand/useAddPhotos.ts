// Takes or chooses photos for a task, and says which of them could not be kept.
import { MAX_PHOTOS, t, type Task } from '@vanward/shared';
import { useState } from 'react';
import { useToast } from '../../../components/ui';
import type { PickResult } from '../../../device/types';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { useAppDispatch } from '../../../store/hooks';
import { addPhoto } from '../../../store/outbox/taps';
import { useTaskInHand } from './useTaskInHand';

export const describePhotoLimit = () =>
  t('A task can have at most {max, number} photos.', { max: MAX_PHOTOS });

/** `room` is how many more the task can take. */
export function useAddPhotos(task: Task, room: number) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  useTaskInHand(task.id, picking);

  async function keep(result: PickResult) {
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked')
      return toast({ tone: 'trouble', message: result.message });
    const reasons = [
      ...result.leftOut,
      ...result.files.slice(room).map(() => describePhotoLimit()),
    ];
    for (const photo of result.files.slice(0, room))
      await dispatch(addPhoto(task, photo)).catch((error: unknown) =>
        reasons.push(errorMessage(error))
      );
    if (reasons.length > 0)
      toast({
        tone: 'trouble',
        message: t(
          '{count, plural, one {# photo was not added} other {# photos were not added}}',
          { count: reasons.length }
        ),
        detail: [...new Set(reasons)].join(' '),
      });
  }

  return async (picked: Promise<PickResult>) => {
    setPicking(true);
    await keep(await picked);
    setPicking(false);
  };
}
