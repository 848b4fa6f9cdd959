// The heights within a row, from the top: its numbers, its bars, and its load.
import { usePanelWidth } from '../../../theme/textScale';

export const BAR_HEIGHT = 18;
export const LOAD_HEIGHT = 9;

/** Only the numbers grow with the reader's text. */
export function useLaneShape() {
  const barTop = usePanelWidth(18);
  return {
    barTop,
    labelWidth: usePanelWidth(16),
    height: usePanelWidth(36) + 13,
  };
}
