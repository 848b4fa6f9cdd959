// The words that go with a client's rating.
import { ratingDraftSchema, t } from '@vanward/shared';
import { SaveSheet, TextField, useZodForm } from '../../components/forms';

interface CommentSheetProps {
  comment: string;
  onSave: (values: { comment: string }) => Promise<unknown>;
  onClose: () => void;
}

const schema = ratingDraftSchema.pick({ comment: true });

export default function CommentSheet({
  comment,
  onSave,
  onClose,
}: CommentSheetProps) {
  const { control, ...saving } = useZodForm(schema, { comment }, values =>
    onSave(values).then(onClose)
  );
  return (
    <SaveSheet
      title={t('How did it go?')}
      saveLabel={t('Send')}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="comment"
        label={t('Your comment')}
        hint={t('It goes to the office, and not to the driver.')}
        multiline
        autoFocus
      />
    </SaveSheet>
  );
}
