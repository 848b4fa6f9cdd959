// The height of one stop's row, which grows with the reader's text size.
import { useWindowDimensions } from 'react-native';
import { TARGET } from '../../../theme/tokens';

export const useRowHeight = () =>
  Math.round(TARGET * Math.max(1, useWindowDimensions().fontScale));
