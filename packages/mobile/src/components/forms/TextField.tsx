// A form's field for text.
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../ui';
import FieldFrame from './FieldFrame';
import { useTypedField, type FieldProps } from './useField';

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
  const { value, onChange, frame, input } = useTypedField({
    control,
    name,
    hint,
    label: box.label,
  });
  const verbatim = box.inputMode === 'email' || box.inputMode === 'url';
  return (
    <FieldFrame {...frame}>
      <TextBox
        {...input}
        value={value ?? ''}
        autoCapitalize={verbatim ? 'none' : undefined}
        autoCorrect={!verbatim}
        onChangeText={text => onChange(nullable && text === '' ? null : text)}
        {...box}
      />
    </FieldFrame>
  );
}
