// How wide a map layout's list is. On a desk it grows with the text, up to half the window.
import { Dimensions } from 'react-native';
import { useWide, useWindowFact } from '../../../hooks/useWide';
import { useTextScale } from '../../../theme/textScale';

const PANEL_WIDTH = 400;
const MOST_OF_WINDOW = 0.5;

const windowWidth = () => Dimensions.get('window').width;

export function useListWidth(sideways = false) {
  const width = useWindowFact(windowWidth);
  const panel = Math.min(PANEL_WIDTH * useTextScale(), MOST_OF_WINDOW * width);
  return useWide() || sideways ? panel : width;
}
