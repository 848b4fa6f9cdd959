// Takes the next stop's place once there is none: how the day went, and the way to end the shift.
import { isMistake, t } from '@vanward/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { Button, Card, IconTile, ListRow } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { selectOnShift } from '../../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../../store/hooks';
import type { Day } from '../../parts/useMyDay';
import { useChangeShift } from '../useChangeShift';

interface DayDoneCardProps {
  day: Day;
}

const ENDINGS = {
  completed: (count: number) =>
    t('{count, plural, one {# completed} other {# completed}}', { count }),
  failed: (count: number) =>
    t('{count, plural, one {# failed} other {# failed}}', { count }),
  cancelled: (count: number) =>
    t('{count, plural, one {# cancelled} other {# cancelled}}', { count }),
};

export default function DayDoneCard({
  day: { date, finished },
}: DayDoneCardProps) {
  const changeShift = useChangeShift();
  const onShift = useAppSelector(selectOnShift);
  const isToday = useToday() === date;
  const tally = Object.entries(ENDINGS).flatMap(([ending, describe]) => {
    const { length } = finished.filter(
      ({ task }) => task.state === ending && !isMistake(task)
    );
    return length > 0 ? describe(length) : [];
  });
  return (
    <Card>
      <ListRow
        flush
        leading={<IconTile icon={CircleCheckBig} tone="success" size={44} />}
        title={t('No stops left')}
        detail={tally.join(', ')}
      />
      {isToday && onShift && (
        <Button
          large
          variant="tinted"
          label={t('End shift')}
          onPress={() => changeShift(false)}
        />
      )}
    </Card>
  );
}
