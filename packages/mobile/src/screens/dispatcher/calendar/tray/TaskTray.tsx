// Tasks without a driver: beside the grid on a desk, and a drawer below it on a phone.
import { t } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDropZone } from '../../../../components/drag';
import { AppText } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { usePanelWidth } from '../../../../theme/textScale';
import { radius, shadows, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar, type Listing } from '../calendarContext';
import type { DriverDay } from '../layout/driverDays';
import { useRowHeight } from '../useRowHeight';
import TrayHeader from './TrayHeader';
import { trayLines } from './trayLines';
import TrayRow from './TrayRow';

interface TaskTrayProps {
  driverDays: readonly DriverDay[];
  listing: Listing | null;
  week: boolean;
  docked: boolean;
}

const DOCKED_WIDTH = 260;
const RAISED_ROWS = 6;

export default function TaskTray({
  driverDays,
  listing,
  week,
  docked,
}: TaskTrayProps) {
  const { colours } = useTheme();
  const height = useRowHeight();
  const width = usePanelWidth(DOCKED_WIDTH);
  const { drag, onList } = useCalendar();
  const [raised, setRaised] = useState(false);
  const lines = useMemo(
    () => trayLines(driverDays, listing),
    [driverDays, listing]
  );
  const title =
    useAppSelector(selectMembersById)[listing?.driverId ?? '']?.name ??
    t('Unscheduled');
  const open = docked || raised || !!listing;

  const aimedAt = useWatched(
    drag.state,
    ({ item, target }) => !!item?.task.driverId && target?.driverId === null
  );
  const zone = useDropZone(drag, {
    targetAt: (_, { task, top }) =>
      listing || top === null
        ? null
        : { driverId: null, date: task.date, minute: null },
  });

  const header = useRef<View>(null);
  useEffect(() => {
    if (listing) header.current?.focus();
  }, [listing]);

  const close = {
    icon: X,
    label: t('Back to unscheduled tasks'),
    onPress: () => onList(null),
  };
  const toggle = docked
    ? undefined
    : {
        icon: raised ? ChevronDown : ChevronUp,
        label: raised
          ? t('Hide unscheduled tasks')
          : t('Show unscheduled tasks'),
        onPress: () => setRaised(!raised),
      };

  return (
    <View
      {...zone}
      role="region"
      aria-label={title}
      style={[
        docked ? [styles.docked, { width }] : styles.drawer,
        open && !docked && [styles.raised, { height: RAISED_ROWS * height }],
        {
          backgroundColor: aimedAt ? colours.selected : colours.card,
          borderColor: colours.divider,
        },
      ]}
    >
      <TrayHeader
        ref={header}
        title={title}
        count={lines.filter(line => line.stop).length}
        action={listing ? close : toggle}
      />
      {open && (
        <FlatList
          key={title}
          data={lines}
          renderItem={({ item }) => (
            <TrayRow line={item} height={height} dated={week} />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: height,
            offset: index * height,
          })}
          initialNumToRender={20}
          windowSize={3}
          ListEmptyComponent={
            <AppText tone="neutral" style={styles.empty}>
              {listing
                ? t('No stops here.')
                : t(
                    'Tasks without a driver wait here. Drag one onto the calendar to schedule it.'
                  )}
            </AppText>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  docked: { maxWidth: '36%', borderLeftWidth: 1 },
  drawer: {
    ...shadows.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  raised: { maxHeight: '65%' },
  empty: { paddingHorizontal: space.l },
});
