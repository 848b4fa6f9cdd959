// Binds a field to its form.
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    invalid: fieldState.invalid,
    frame: { label, hint, error: fieldState.error?.message },
  };
}
