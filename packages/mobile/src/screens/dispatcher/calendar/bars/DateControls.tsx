// Steps through days or weeks. A narrow window has room for the week's days only while a task is held.
import { startOfWeek, t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { Button, DateStepper } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { nameWeek } from '../../../../helpers/words/nameWeek';
import { usePanelWidth, useRoomFor } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import { useCalendar } from '../calendarContext';
import DayStrip from './DayStrip';

export interface PeriodProps {
  date: string;
  week: boolean;
  onDateChange: (date: string) => void;
  onWeekChange: (week: boolean) => void;
}

const STRIP_FROM = 1250;
const STEPPER_WIDTH = 256;

export default function DateControls({
  date,
  week,
  onDateChange,
  inHeader,
}: PeriodProps & { inHeader: boolean }) {
  const width = usePanelWidth(STEPPER_WIDTH);
  const roomy = useRoomFor(STRIP_FROM);
  const { today } = useTaskActions();
  const dragging = useWatched(useCalendar().drag.state, ({ item }) => !!item);
  const firstDay = startOfWeek(date);
  const strip = !week && <DayStrip date={date} onDateChange={onDateChange} />;
  if (!roomy && dragging && strip) return strip;

  // It comes and goes at the row's free end, so the arrows stay under the pointer.
  const away = week ? firstDay !== startOfWeek(today) : date !== today;
  const backToToday = away && (
    <Button
      variant="secondary"
      label={t('Today')}
      onPress={() => onDateChange(today)}
    />
  );
  return (
    <View style={styles.controls}>
      {inHeader && backToToday}
      {roomy && strip}
      <DateStepper
        value={date}
        today={today}
        step={week ? 'week' : 'day'}
        title={week ? nameWeek(firstDay, today) : undefined}
        onChange={onDateChange}
        style={{ width }}
      />
      {!inHeader && backToToday}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
