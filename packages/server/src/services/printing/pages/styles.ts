// The sizes, weights and colours of printed text.
import { BRAND } from '../../brand';
import type { TextStyle } from '../type/lines';

const plain = (size: number, colour: string = BRAND.text): TextStyle => ({
  size,
  colour,
  weight: '400Regular',
});
const strong = (size: number, colour?: string): TextStyle => ({
  ...plain(size, colour),
  weight: '600SemiBold',
});

export const STYLES = {
  stop: strong(36),
  title: strong(20),
  subtitle: plain(10.5, BRAND.secondary),
  wordmark: strong(12),
  leading: strong(10),
  body: plain(10),
  label: plain(10, BRAND.secondary),
  detail: plain(9),
  aside: plain(9, BRAND.secondary),
  pin: strong(9, BRAND.paper),
  caption: plain(7.5, BRAND.secondary),
  demand: strong(7.5, BRAND.blue),
};
