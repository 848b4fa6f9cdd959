// Whether the text is too large for the list to set things side by side.
import { useListWidth } from '../../../../components/layout/map/useListWidth';
import { useSideways } from '../../../../hooks/useWide';
import { useTextScale } from '../../../../theme/textScale';

const LEAST_WIDTH = 340;

export const useCramped = () =>
  useListWidth(useSideways()) / useTextScale() < LEAST_WIDTH;
