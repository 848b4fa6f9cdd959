// Stands for a route's earlier stops, and shows or hides them.
import { t } from '@vanward/shared';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';
import { AppIcon, AppText, PressArea } from '../../../../components/ui';
import { GUTTER, space } from '../../../../theme/tokens';
import { useBoardHandlers } from '../boardContext';
import type { GroupId } from '../day/folding';

interface FoldRowProps {
  driverId: GroupId;
  count: number;
  open: boolean;
  height: number;
}

export default function FoldRow({
  driverId,
  count,
  open,
  height,
}: FoldRowProps) {
  const { onToggleFold } = useBoardHandlers();
  return (
    <PressArea
      aria-expanded={open}
      onPress={() => onToggleFold(driverId)}
      style={[styles.row, { height }]}
    >
      <AppIcon icon={open ? ChevronsDownUp : ChevronsUpDown} size={16} />
      <AppText variant="label" tone="neutral" numberOfLines={1}>
        {open
          ? t(
              '{count, plural, one {Hide # earlier stop} other {Hide # earlier stops}}',
              { count }
            )
          : t(
              '{count, plural, one {Show # earlier stop} other {Show # earlier stops}}',
              { count }
            )}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingLeft: space.xl,
  },
});
