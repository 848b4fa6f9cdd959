// The text size that the user has chosen, on their phone or in their browser.
import { createContext, useContext } from 'react';
import {
  Dimensions,
  StyleSheet,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { useWindowFact } from '../hooks/useWide';

/** The browser's font size, as a multiple of its usual one. */
export const BrowserTextScale = createContext(1);

const phoneScale = () => Dimensions.get('window').fontScale;

/** How many times its usual room text needs, and never less than once. */
export const useTextScale = () =>
  Math.max(1, useWindowFact(phoneScale) * useContext(BrowserTextScale));

/** A phone scales text itself, but a browser leaves sizes in pixels alone. */
export function useScaledType(style: StyleProp<TextStyle>, most = Infinity) {
  const scale = Math.min(useContext(BrowserTextScale), most);
  if (scale <= 1) return undefined;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}
