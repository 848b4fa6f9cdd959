// The one-time code in react-native-otp-textinput's boxes, made to accept a paste.
import { useEffect, useRef } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { useTheme } from '../../../theme/useTheme';
import { codeStyles, digitsOf } from '../../common/codeCells';
import { useFieldBox } from '../../common/useFieldBox';
import type { CodeInputProps } from '../../types';

export default function CodeBoxes({
  length,
  value,
  onChange,
  accessibilityLabel,
  invalid,
  autoFocus,
}: CodeInputProps) {
  const { colours } = useTheme();
  const box = useFieldBox({ invalid });
  const inputRef = useRef<OtpInput>(null);
  // The library keeps its own text, so it is told only when that differs from the code.
  const shownText = useRef(value);

  useEffect(() => {
    if (value === shownText.current) return;
    if (value) inputRef.current?.setValue(value);
    else inputRef.current?.clear();
  }, [value]);

  function handleText(text: string) {
    const code = digitsOf(text, length, value);
    shownText.current = code;
    if (code !== text) inputRef.current?.setValue(code);
    else if (code !== value) onChange(code);
  }

  return (
    <OtpInput
      ref={inputRef}
      inputCount={length}
      defaultValue={value}
      handleTextChange={handleText}
      // A box takes a whole pasted code, which `handleText` then spreads out.
      maxLength={length + 1}
      autoFocus={autoFocus}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      accessibilityLabel={accessibilityLabel}
      tintColor={colours.link}
      offTintColor={box.borderColor}
      containerStyle={codeStyles.row}
      textInputStyle={StyleSheet.flatten<TextStyle>([
        box,
        codeStyles.cell,
        codeStyles.digit,
        styles.box,
        { color: colours.text },
      ])}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    height: 'auto',
    margin: 0,
    borderBottomWidth: 1,
    fontWeight: 'normal',
  },
});
