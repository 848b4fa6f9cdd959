// A busy week at a glance, with the days in view marked: press one to scroll to it, or drop a task on it.
import { formatCount, formatDate } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText } from '../../../../components/ui';
import { useWatched, type Watched } from '../../../../helpers/watched';
import { useWide } from '../../../../hooks/useWide';
import { space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import StripOfDays, { STRIP_GROWTH } from '../bars/StripOfDays';
import type { Band } from '../layout/bands';
import type { DriverDay } from '../layout/driverDays';
import { describeStops } from './describeStops';

interface WeekStripProps {
  bands: readonly Band[];
  driverDays: readonly DriverDay[];
  scrolledY: Watched<number>;
  viewHeight: number;
  onScrollTo: (y: number) => void;
}

export default function WeekStrip({
  bands,
  driverDays,
  scrolledY,
  viewHeight,
  onScrollTo,
}: WeekStripProps) {
  const { colours } = useTheme();
  const wide = useWide();
  const inView = useWatched(scrolledY, y =>
    bands
      .filter(
        ({ top, height }) =>
          top + height > y + TARGET && top < y + viewHeight - TARGET
      )
      .map(band => band.date)
      .join()
  );
  const growth = wide ? STRIP_GROWTH : 1;

  const days = bands.map(({ date }) => {
    const { length } = driverDays.flatMap(day =>
      day.date === date ? day.stops : []
    );
    const shown = inView.includes(date);
    const content = (
      <>
        <AppText
          variant={wide ? 'label' : 'caption'}
          tone={shown ? 'info' : undefined}
          maxFontSizeMultiplier={growth}
        >
          {formatDate(date, 'weekday')} {formatDate(date, 'day')}
        </AppText>
        <View style={styles.count}>
          {!wide && <AppIcon icon={MapPin} size={12} tone="neutral" />}
          <AppText
            variant="detail"
            tone="neutral"
            tabular
            maxFontSizeMultiplier={growth}
          >
            {wide ? describeStops(length) : formatCount(length)}
          </AppText>
        </View>
      </>
    );
    const label = `${formatDate(date)}, ${describeStops(length)}`;
    return { date, label, shown, content };
  });
  return (
    <View style={[styles.bar, { borderColor: colours.divider }]}>
      <StripOfDays
        days={days}
        onPress={date =>
          onScrollTo(bands.find(band => band.date === date)?.top ?? 0)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs, borderBottomWidth: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
