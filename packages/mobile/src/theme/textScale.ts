// The text size that the user has chosen, on their phone or in their browser.
import { createContext, useContext } from 'react';
import {
  Dimensions,
  StyleSheet,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { useWindowFact } from '../hooks/useWide';
import { TIGHT_GROWTH } from './tokens';

/** The browser's font size, as a multiple of its usual one. */
export const BrowserTextScale = createContext(1);

const phoneScale = () => Dimensions.get('window').fontScale;

/** How many times its usual room text needs, and never less than once. */
export const useTextScale = () =>
  Math.max(1, useWindowFact(phoneScale) * useContext(BrowserTextScale));

/** The width of a panel, column or dialog, which large text widens but never lets fill a desk. */
export const usePanelWidth = (usual: number) =>
  Math.round(usual * Math.min(useTextScale(), TIGHT_GROWTH));

/** Whether the window holds what needs this width at the usual text size, such as a table. */
export function useRoomFor(usual: number) {
  const needed = usual * useTextScale();
  return useWindowFact(() => Dimensions.get('window').width >= needed);
}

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
