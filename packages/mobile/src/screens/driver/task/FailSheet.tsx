// Asks why a stop failed, with the firm's reasons one tap away, and for a photo where a reason needs one.
import {
  failReasonsOf,
  MAX_PHOTOS,
  reasonSchema,
  t,
  type Task,
} from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import NoteField from '../../../components/door/NoteField';
import ReasonFields, {
  usualReasonIn,
} from '../../../components/door/ReasonFields';
import { useReasonForm } from '../../../components/door/useReasonForm';
import { Banner, FormSheet } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useOrganisation } from '../../../hooks/useMembership';
import { failStop } from '../../../store/door/finishStop';
import { useAppDispatch } from '../../../store/hooks';
import SkipFields from '../finish/SkipFields';
import { useDraft } from '../finish/useDraft';
import InHandBanner from '../inHand/InHandBanner';
import { useAddPhotos } from '../inHand/useAddPhotos';
import { useTaskInHand } from '../inHand/useTaskInHand';
import PhotoFields from './PhotoFields';
import { useProof } from './useProof';

interface FailSheetProps {
  task: Task;
  onClose: () => void;
}

export default function FailSheet({ task, onClose }: FailSheetProps) {
  const dispatch = useAppDispatch();
  const { pickers } = useDevice();
  useTaskInHand(task.id);
  const form = useDraft(task);
  const addPhotos = useAddPhotos(task, MAX_PHOTOS);
  const hasPhoto = useProof(task).photos.some(photo => photo.own);
  const [reasons] = useState(failReasonsOf(useOrganisation()));
  const [excuse, setExcuse] = useState<string>();
  const usual = reasons.map(({ label }) => label);
  const needsPhoto = (reason: string) =>
    reasons.some(
      ({ label, photoRequired }) =>
        photoRequired && label === usualReasonIn(usual, reason)
    );

  const { field, submit, busy, dirty, failure } = useReasonForm(
    t('Reason'),
    async reason => {
      await dispatch(
        failStop(
          task,
          reason,
          needsPhoto(reason) && !hasPhoto ? excuse : undefined
        )
      );
      onClose();
    }
  );
  const lacksPhoto = needsPhoto(field.value) && !hasPhoto;
  const action =
    lacksPhoto && excuse === undefined
      ? {
          label: t('Take photo'),
          icon: Camera,
          onPress: () => addPhotos(pickers.camera()),
        }
      : {
          label: t('Mark as failed'),
          variant: 'danger' as const,
          disabled: lacksPhoto && !reasonSchema.safeParse(excuse).success,
          busy,
          onPress: submit,
        };

  return (
    <FormSheet
      title={t('What went wrong?')}
      subtitle={task.title}
      dirty={dirty && !usual.includes(field.value)}
      action={action}
      failure={failure}
      notice={<InHandBanner taskId={task.id} />}
      onClose={onClose}
    >
      <ReasonFields
        {...field}
        usual={usual}
        hint={t('Dispatch sees this. A failed task cannot be reopened.')}
        multiline
      />
      {lacksPhoto && (
        <>
          <Banner icon={Camera} message={t('This reason needs a photo.')} />
          <SkipFields kind="photo" reason={excuse} onChange={setExcuse} />
        </>
      )}
      {needsPhoto(field.value) && hasPhoto && <PhotoFields task={task} />}
      <NoteField {...form} />
    </FormSheet>
  );
}
