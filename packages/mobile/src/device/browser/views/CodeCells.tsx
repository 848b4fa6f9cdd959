// The one-time code: one real input laid over drawn cells, so paste and autofill work.
import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import { codeStyles, digitsOf } from '../../common/codeCells';
import { useFieldBox } from '../../common/useFieldBox';
import type { CodeInputProps } from '../../types';

export default function CodeCells({
  length,
  value,
  onChange,
  accessibilityLabel,
  invalid,
  autoFocus,
}: CodeInputProps) {
  const { colours } = useTheme();
  const box = useFieldBox({ invalid });
  const [focused, setFocused] = useState(false);
  const activeCell = focused ? Math.min(value.length, length - 1) : null;

  return (
    <View>
      <View aria-hidden style={codeStyles.row}>
        {Array.from({ length }, (_, cell) => (
          <View
            key={cell}
            style={[
              box,
              codeStyles.cell,
              cell === activeCell && [
                styles.active,
                { borderColor: colours.link },
              ],
            ]}
          >
            <Text style={[codeStyles.digit, { color: colours.text }]}>
              {value[cell]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        value={value}
        onChangeText={text => onChange(digitsOf(text, length, value))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        aria-label={accessibilityLabel}
        aria-invalid={invalid}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, codeStyles.digit, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  active: { borderWidth: 2 },
  // Safari offers Paste only on an input that is not wholly transparent.
  input: { opacity: 0.01, color: 'transparent' },
});
