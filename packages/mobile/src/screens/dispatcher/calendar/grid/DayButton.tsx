// A day's name beside its band of the week. It stays in view while any of the band does, and opens that day.
import { formatDate, t } from '@vanward/shared';
import { Animated, StyleSheet } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { AppText, PressArea } from '../../../../components/ui';
import { space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { Band } from '../layout/bands';

interface DayButtonProps {
  band: Band;
  lift: Animated.Value;
  scale: number;
}

const NAME_HEIGHT = 60;

export default function DayButton({
  band: { date, top, height },
  lift,
  scale,
}: DayButtonProps) {
  const { colours } = useTheme();
  const { onShowDay } = useCalendar();
  const isToday = useTaskActions().today === date;
  const travel = height - NAME_HEIGHT * scale;
  const translateY = lift.interpolate({
    inputRange: [-top - travel, -top],
    outputRange: [travel, 0],
    extrapolate: 'clamp',
  });
  return (
    <PressArea
      aria-label={t('Show {date}', { date: formatDate(date) })}
      fill={isToday ? colours.selected : undefined}
      onPress={() => onShowDay(date)}
      tabIndex={-1}
      style={[styles.day, { width: TARGET * scale }]}
    >
      <Animated.View style={{ transform: [{ translateY }] }}>
        <AppText
          variant="caption"
          tone={isToday ? 'info' : 'neutral'}
          centred
          maxFontSizeMultiplier={scale}
        >
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText
          variant="title"
          tone={isToday ? 'info' : undefined}
          centred
          maxFontSizeMultiplier={scale}
        >
          {formatDate(date, 'day')}
        </AppText>
      </Animated.View>
    </PressArea>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, paddingTop: space.s } });
