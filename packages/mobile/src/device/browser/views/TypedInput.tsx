// A box for a day or a time, which is read as it is typed and tidied when it is left.
import { useState } from 'react';
import { TextBox, type TextBoxProps } from '../../../components/ui';
import type { TimePickerProps } from '../../types';

interface TypedInputProps
  extends
    TimePickerProps,
    Pick<TextBoxProps, 'icon' | 'trailing' | 'placeholder' | 'inputMode'> {
  read: (text: string) => string | undefined;
}

export default function TypedInput({
  inputRef,
  value,
  onChange,
  accessibilityLabel,
  clearable,
  disabled,
  read,
  ...box
}: TypedInputProps) {
  const [typed, setTyped] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setTyped(text);
    if (clearable && !text.trim()) onChange(null);
    else onChange(read(text) ?? text);
  }

  return (
    <TextBox
      {...box}
      ref={inputRef}
      label={accessibilityLabel}
      autoComplete="off"
      autoCorrect={false}
      readOnly={disabled}
      value={typed ?? value ?? ''}
      onChangeText={handleChangeText}
      onBlur={() => setTyped(null)}
    />
  );
}
