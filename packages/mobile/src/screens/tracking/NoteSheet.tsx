// Writes or changes the client's note for the driver.
import { clientNoteSchema, trackingApi } from '@vanward/shared';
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
      title="Note for the driver"
      saveLabel="Save note"
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        label="Your note"
        hint="Such as which bell to ring, or where to park."
        multiline
        autoFocus
      />
    </SaveSheet>
  );
}
