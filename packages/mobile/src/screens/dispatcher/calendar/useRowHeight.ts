// The height of one stop's row, which grows with the reader's text size.
import { useTextScale } from '../../../theme/textScale';
import { TARGET } from '../../../theme/tokens';

export const useRowHeight = () => Math.round(TARGET * useTextScale());
