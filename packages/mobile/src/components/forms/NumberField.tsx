// A form's field for a number. It holds null when empty, and NaN for what is no number.
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  readTypedDecimal,
  readTypedNumber,
  writeTypedNumber,
} from '../../helpers/typedNumber';
import { space } from '../../theme/tokens';
import { AppText, TextBox, type TextBoxProps } from '../ui';
import FieldFrame from './FieldFrame';
import { useTypedField, type FieldProps } from './useField';

interface NumberFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextBoxProps {
  /** Such as "min". */
  unit?: string;
  /** For a value that is not the number as typed. */
  notation?: {
    read: (typed: string) => number | null;
    write: (value: number) => string;
  };
}

export default function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  unit,
  notation,
  ...box
}: NumberFieldProps<Values, Output>) {
  const { value, onChange, frame, input } = useTypedField({
    control,
    name,
    hint,
    label: box.label,
  });
  const [typed, setTyped] = useState('');
  const { read, write } = notation ?? {
    read: box.inputMode === 'decimal' ? readTypedDecimal : readTypedNumber,
    write: writeTypedNumber,
  };
  const written = value == null ? '' : write(value);

  const handleChangeText = (text: string) => {
    setTyped(text);
    onChange(read(text));
  };
  return (
    <FieldFrame {...frame}>
      <TextBox
        {...input}
        inputMode="numeric"
        value={Object.is(read(typed), value) ? typed : written}
        trailing={
          !!unit && (
            <AppText tone="neutral" style={styles.unit}>
              {unit}
            </AppText>
          )
        }
        onChangeText={handleChangeText}
        {...box}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unit: { paddingLeft: space.xs, paddingRight: space.m },
});
