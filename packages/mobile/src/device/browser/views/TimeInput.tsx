// A typed time of day. The browser's own input would show AM and PM in some languages, and the app never does.
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { TextBox } from '../../../components/ui';
import { readTypedTime } from '../../../helpers/typedTime';
import type { TimePickerProps } from '../../types';

export default function TimeInput({
  inputRef,
  value,
  onChange,
  accessibilityLabel,
  clearable,
  invalid,
  disabled,
}: TimePickerProps) {
  const [typed, setTyped] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setTyped(text);
    if (clearable && !text.trim()) onChange(null);
    else onChange(readTypedTime(text) ?? text);
  }

  return (
    <TextBox
      ref={inputRef}
      label={accessibilityLabel}
      icon={Clock}
      placeholder="HH:mm"
      inputMode="numeric"
      autoComplete="off"
      invalid={invalid}
      readOnly={disabled}
      value={typed ?? value ?? ''}
      onChangeText={handleChangeText}
      onBlur={() => setTyped(null)}
    />
  );
}
