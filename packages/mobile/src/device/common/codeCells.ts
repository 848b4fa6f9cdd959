// How a one-time code is read and laid out, on phones and in browsers.
import { StyleSheet } from 'react-native';
import { font, space } from '../../theme/tokens';

/** A whole code pasted after a few typed digits replaces them; a stray extra key does not. */
export function digitsOf(text: string, length: number, previous: string) {
  const digits = text.replace(/\D/g, '');
  const pasted = digits.length === previous.length + length;
  return pasted ? digits.slice(-length) : digits.slice(0, length);
}

export const codeStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  cell: { flex: 1, minHeight: 56, justifyContent: 'center' },
  digit: { ...font(600), fontSize: 24, textAlign: 'center' },
});
