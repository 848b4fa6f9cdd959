// Whether the text is too large for the list to set things side by side.
import { useListWidth } from '../../../../components/layout/map/useListWidth';
import { useTextScale } from '../../../../theme/textScale';

const LEAST_WIDTH = 320;

export const useCramped = () => useListWidth() / useTextScale() < LEAST_WIDTH;
