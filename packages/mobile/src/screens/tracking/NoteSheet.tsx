// Writes or changes the client's note for the driver.
import { clientNoteSchema, t, trackingApi } from '@vanward/shared';
import { SaveSheet, TextField, useZodForm } from '../../components/forms';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import type { TrackingProps } from './trackingProps';

interface NoteSheetProps extends TrackingProps {
  onClose: () => void;
}

export default function NoteSheet({
  token,
  tracking,
  onClose,
}: NoteSheetProps) {
  const [leaveNote] = useApiMutation(trackingApi.leaveNote, trackingApi.read);
  const { control, ...saving } = useZodForm(
    clientNoteSchema,
    { note: tracking.clientNote ?? '' },
    body => leaveNote({ params: { token }, body }).then(onClose)
  );
  return (
    <SaveSheet
      title={t('Note for the driver')}
      saveLabel={t('Save note')}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        label={t('Your note')}
        hint={t('Such as which bell to ring, or where to park.')}
        multiline
        autoFocus
      />
    </SaveSheet>
  );
}
