// The browser's own date input, dressed as the app's fields.
import { useState, type ChangeEvent } from 'react';
import { space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useFieldBox } from '../../common/useFieldBox';
import type { DatePickerProps } from '../../types';

// The bounds keep a year that is still being typed, such as 0202, from counting.
export default function DateInput({
  inputRef,
  value,
  onChange,
  accessibilityLabel,
  clearable,
  invalid,
  disabled,
  min = '2000-01-01',
  max = '2999-12-31',
}: DatePickerProps) {
  const { colours, dark } = useTheme();
  const box = useFieldBox({ invalid, disabled });
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setUnfinished(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value || null);
  }

  function handleBlur() {
    if (clearable && unfinished === '') onChange(null);
    setUnfinished(null);
  }

  return (
    <input
      ref={inputRef}
      type="date"
      value={unfinished ?? value ?? ''}
      min={min}
      max={max}
      required={!clearable}
      disabled={disabled}
      aria-label={accessibilityLabel}
      aria-invalid={Boolean(invalid)}
      onChange={handleChange}
      onBlur={handleBlur}
      style={{
        ...box,
        appearance: 'none',
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        paddingInline: space.m,
        borderStyle: 'solid',
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
        color: value && !disabled ? colours.text : colours.secondaryText,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
