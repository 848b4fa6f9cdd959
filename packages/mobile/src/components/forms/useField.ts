// Binds a field to its form.
import { useId } from 'react';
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

/** For a field that is typed: `input` joins its text box to the form and to its hint or error. */
export function useTypedField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
) {
  const { ref, value, onChange, onBlur, invalid, frame } = useField(props);
  const noteId = useId();
  return {
    value,
    onChange,
    frame: { ...frame, noteId },
    input: {
      ref,
      invalid,
      onBlur,
      'aria-describedby': invalid || frame.hint ? noteId : undefined,
    },
  };
}
