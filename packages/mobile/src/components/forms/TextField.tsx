// A form's field for text.
import { useId } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../ui';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextBoxProps {
  /** An empty field holds null rather than ''. */
  nullable?: boolean;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  nullable,
  ...box
}: TextFieldProps<Values, Output>) {
  const { ref, value, onChange, onBlur, invalid, frame } = useField({
    control,
    name,
    hint,
    label: box.label,
  });
  const noteId = useId();
  const verbatim = box.inputMode === 'email' || box.inputMode === 'url';
  return (
    <FieldFrame {...frame} noteId={noteId}>
      <TextBox
        ref={ref}
        value={value ?? ''}
        invalid={invalid}
        aria-describedby={invalid || hint ? noteId : undefined}
        autoCapitalize={verbatim ? 'none' : undefined}
        autoCorrect={!verbatim}
        onChangeText={text => onChange(nullable && text === '' ? null : text)}
        onBlur={onBlur}
        {...box}
      />
    </FieldFrame>
  );
}
