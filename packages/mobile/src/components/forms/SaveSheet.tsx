// A sheet that holds a form: its button submits, its failure shows, and closing asks first.
import type { ComponentProps } from 'react';
import { FormSheet } from '../ui';
import FailureBanner from './FailureBanner';

interface SaveSheetProps extends Omit<
  ComponentProps<typeof FormSheet>,
  'action' | 'dirty'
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
  saveLabel = 'Save',
  children,
  ...sheet
}: SaveSheetProps) {
  const action = {
    label: saveLabel,
    busy: saving.busy,
    onPress: saving.submit,
  };
  return (
    <FormSheet {...sheet} dirty={saving.dirty} action={action}>
      {children}
      <FailureBanner failure={saving.failure} />
    </FormSheet>
  );
}
