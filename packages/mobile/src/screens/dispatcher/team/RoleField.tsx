// A form's choice of role, with what that role can do.
import { t, type Role } from '@vanward/shared';
import { useWatch, type FieldValues } from 'react-hook-form';
import { SelectField, type FieldProps } from '../../../components/forms';
import { roleOptions, roleWords } from '../../../helpers/words/roles';

export default function RoleField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output>, 'label'>
) {
  const role: Role = useWatch(field);
  return (
    <SelectField
      {...field}
      pills
      label={t('Role')}
      hint={roleWords()[role].duties}
      options={roleOptions()}
    />
  );
}
