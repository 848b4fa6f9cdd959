// The days around the one shown: press one to go there, or drop a task on it.
import { addDays, formatDate } from '@vanward/shared';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDropZone } from '../../../../components/drag';
import { AppText, PressArea } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { radius, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';

interface DayStripProps {
  date: string;
  onDateChange: (date: string) => void;
}

/** Work is put off more often than it is brought forward. */
const DAYS_ON = [-1, 0, 1, 2, 3, 4, 5];
/** Seven days must fit across a phone. */
const MOST_SCALE = 1.2;

export default function DayStrip({ date, onDateChange }: DayStripProps) {
  const { colours } = useTheme();
  const { drag } = useCalendar();
  const width = useRef(0);
  const days = DAYS_ON.map(step => addDays(date, step));
  const aimedAt = useWatched(drag.state, ({ target }) => target?.date);
  const zone = useDropZone(drag, {
    targetAt({ x }, { task }) {
      const day = days[Math.floor((x / width.current) * days.length)];
      return day ? { driverId: task.driverId, date: day, minute: null } : null;
    },
  });

  return (
    <View {...zone}>
      <View
        onLayout={({ nativeEvent }) =>
          (width.current = nativeEvent.layout.width)
        }
        style={styles.strip}
      >
        {days.map(day => {
          const shown = day === date;
          return (
            <PressArea
              key={day}
              aria-label={formatDate(day)}
              aria-pressed={shown}
              fill={shown || day === aimedAt ? colours.selected : undefined}
              onPress={() => onDateChange(day)}
              style={[
                styles.day,
                day === aimedAt && !shown && { borderColor: colours.link },
              ]}
            >
              <AppText
                variant="caption"
                tone={shown ? 'info' : 'neutral'}
                maxFontSizeMultiplier={MOST_SCALE}
              >
                {formatDate(day, 'weekday')}
              </AppText>
              <AppText
                variant="row"
                weight={600}
                tone={shown ? 'info' : undefined}
                tabular
                maxFontSizeMultiplier={MOST_SCALE}
              >
                {formatDate(day, 'day')}
              </AppText>
            </PressArea>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', minWidth: DAYS_ON.length * TARGET },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
