// A row of days. A task that is dropped on one moves to it, with its driver and times.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDropZone } from '../../../../components/drag';
import { PressArea } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { radius, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';

interface StripOfDaysProps {
  days: { date: string; label: string; shown: boolean; content: ReactNode }[];
  onPress: (date: string) => void;
}

/** Seven days must fit across a phone. */
export const STRIP_GROWTH = 1.2;

export default function StripOfDays({ days, onPress }: StripOfDaysProps) {
  const { colours } = useTheme();
  const { drag } = useCalendar();
  const width = useRef(0);
  const aimedAt = useWatched(drag.state, ({ target }) => target?.date);
  const zone = useDropZone(drag, {
    targetAt({ x }, { task: { driverId } }) {
      const day = days[Math.floor((x / width.current) * days.length)];
      return day ? { driverId, date: day.date, minute: null } : null;
    },
  });

  return (
    <View {...zone}>
      <View
        onLayout={({ nativeEvent }) =>
          (width.current = nativeEvent.layout.width)
        }
        style={[styles.strip, { minWidth: days.length * TARGET }]}
      >
        {days.map(({ date, label, shown, content }) => (
          <PressArea
            key={date}
            aria-label={label}
            aria-pressed={shown}
            fill={shown || date === aimedAt ? colours.selected : undefined}
            onPress={() => onPress(date)}
            style={[
              styles.day,
              date === aimedAt && !shown && { borderColor: colours.link },
            ]}
          >
            {content}
          </PressArea>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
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
