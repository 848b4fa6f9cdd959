// A form's field for the address that a webhook calls.
import { t } from '@vanward/shared';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '../../../../components/forms';

export default function UrlField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output>, 'label'>
) {
  return (
    <TextField
      {...field}
      label={t('Address to call')}
      placeholder="https://shop.example.com/vanward"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
    />
  );
}
