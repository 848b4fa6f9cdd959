// Arrows at the ends of the drivers' names, shown while more columns lie that way.
import { t } from '@vanward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components/ui';
import { useWatched, type Watched } from '../../../../helpers/watched';
import { useRoomFor } from '../../../../theme/textScale';
import { TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import DriverFinder, { type DriverFinderProps } from './DriverFinder';

interface EdgeButtonsProps extends DriverFinderProps {
  scrolledX: Watched<number>;
  /** How much wider the grid is than its view. */
  overflow: number;
  height: number;
  onPage: (direction: -1 | 1) => void;
}

const FIND_FROM_DRIVERS = 12;
/** Any narrower, and the finder would cover the first driver's name, so it takes the left arrow's corner. */
const FIND_FROM_WIDTH = 360;

export default function EdgeButtons({
  scrolledX,
  overflow,
  height,
  onPage,
  ...finding
}: EdgeButtonsProps) {
  const { colours } = useTheme();
  const look = [styles.button, { height, borderColor: colours.divider }];
  const findable = finding.drivers.length >= FIND_FROM_DRIVERS;
  const inCorner = !useRoomFor(FIND_FROM_WIDTH) && findable;
  const moreLeft = useWatched(scrolledX, x => x > 1);
  const moreRight = useWatched(scrolledX, x => x < overflow - 1);
  return (
    <>
      {moreLeft && !inCorner && (
        <IconButton
          variant="secondary"
          icon={ChevronLeft}
          label={t('Previous drivers')}
          onPress={() => onPage(-1)}
          style={[look, styles.left]}
        />
      )}
      {findable && (
        <DriverFinder
          {...finding}
          style={[
            look,
            inCorner ? styles.left : { right: moreRight ? TARGET : 0 },
          ]}
        />
      )}
      {moreRight && (
        <IconButton
          variant="secondary"
          icon={ChevronRight}
          label={t('More drivers')}
          onPress={() => onPage(1)}
          style={[look, styles.right]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    borderRadius: 0,
    borderBottomWidth: 1,
  },
  left: { left: 0 },
  right: { right: 0 },
});
