// Steps through days or weeks. A phone has room for the week's days only while a task is held.
import { addDays, formatDate, startOfWeek } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { Button, DateStepper } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { useWide } from '../../../../hooks/useWide';
import { space } from '../../../../theme/tokens';
import { useCalendar } from '../calendarContext';
import DayStrip from './DayStrip';

export interface PeriodProps {
  date: string;
  week: boolean;
  onDateChange: (date: string) => void;
  onWeekChange: (week: boolean) => void;
}

export default function DateControls({
  date,
  week,
  onDateChange,
}: PeriodProps) {
  const wide = useWide();
  const { today } = useTaskActions();
  const dragging = useWatched(useCalendar().drag.state, ({ item }) => !!item);
  const monday = startOfWeek(date);
  const strip = !week && <DayStrip date={date} onDateChange={onDateChange} />;
  if (!wide && dragging && strip) return strip;

  return (
    <View style={styles.controls}>
      {wide && strip}
      <DateStepper
        value={date}
        today={today}
        step={week ? 'week' : 'day'}
        title={
          week
            ? `${formatDate(monday, 'd LLL')} – ${formatDate(addDays(monday, 6), 'd LLL yyyy')}`
            : undefined
        }
        onChange={onDateChange}
        style={styles.stepper}
      />
      <Button
        variant="secondary"
        label="Today"
        onPress={() => onDateChange(today)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.s },
  stepper: { flexGrow: 1, width: 256 },
});
