// The hours, and in a week the days, down the grid's left side.
import { formatDate } from '@vanward/shared';
import { Animated, StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { AppText, PressArea } from '../../../../components/ui';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { useTextScale } from '../../../../theme/textScale';
import { space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import { heightAt, hourLines, type Band } from '../layout/bands';

interface HourGutterProps {
  bands: readonly Band[];
  /** The height of the drivers' names. */
  top: number;
  /** Follows the grid as it scrolls. */
  lift: Animated.Value;
}

const HOURS_WIDTH = 48;

export default function HourGutter({ bands, top, lift }: HourGutterProps) {
  const { colours } = useTheme();
  const textScale = useTextScale();
  const { today } = useTaskActions();
  const { onShowDay } = useCalendar();
  const week = bands.length > 1;
  const borderColor = colours.divider;

  const renderDay = (date: string) => (
    <PressArea
      aria-label={`Show ${formatDate(date)}`}
      fill={date === today ? colours.selected : undefined}
      onPress={() => onShowDay(date)}
      tabIndex={-1}
      style={[styles.day, { width: TARGET * textScale }]}
    >
      <AppText variant="caption" tone={date === today ? 'info' : 'neutral'}>
        {formatDate(date, 'ccc')}
      </AppText>
      <AppText variant="title" tone={date === today ? 'info' : undefined}>
        {formatDate(date, 'd')}
      </AppText>
    </PressArea>
  );

  return (
    <View
      style={[
        styles.gutter,
        {
          marginTop: top - 1,
          width: (HOURS_WIDTH + (week ? TARGET : 0)) * textScale,
          borderColor,
        },
      ]}
    >
      <Animated.View
        style={[styles.sheet, { transform: [{ translateY: lift }] }]}
      >
        {bands.map(band => (
          <View
            key={band.date}
            style={[
              styles.band,
              { height: band.height, borderColor: colours.handle },
            ]}
          >
            {week && renderDay(band.date)}
            {hourLines(band).map(minute => (
              <AppText
                key={minute}
                aria-hidden
                variant="caption"
                weight={500}
                tone="neutral"
                tabular
                style={[styles.hour, { top: heightAt(band, minute) }]}
              >
                {clockTimeAt(minute)}
              </AppText>
            ))}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { overflow: 'hidden', borderTopWidth: 1 },
  sheet: { position: 'absolute', left: 0, right: 0 },
  band: { borderBottomWidth: 2 },
  day: { flex: 1, alignItems: 'center', paddingTop: space.s },
  hour: { position: 'absolute', right: 6, transform: [{ translateY: '-50%' }] },
});
