// A sheet that holds a form: its button or Enter submits, its failure shows, and closing asks first.
import { t } from '@vanward/shared';
import type { ComponentProps } from 'react';
import { FormSheet, SubmitContext } from '../ui';

interface SaveSheetProps extends Omit<
  ComponentProps<typeof FormSheet>,
  'action' | 'dirty' | 'failure'
> {
  /** From `useZodForm`. */
  saving: {
    submit: () => void;
    busy: boolean;
    dirty: boolean;
    failure?: string;
  };
  saveLabel?: string;
}

export default function SaveSheet({
  saving,
  saveLabel = t('Save'),
  children,
  ...sheet
}: SaveSheetProps) {
  const action = {
    label: saveLabel,
    busy: saving.busy,
    onPress: saving.submit,
  };
  return (
    <FormSheet
      {...sheet}
      dirty={saving.dirty}
      failure={saving.failure}
      action={action}
    >
      <SubmitContext value={saving.submit}>{children}</SubmitContext>
    </FormSheet>
  );
}
