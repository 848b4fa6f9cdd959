// Takes the next stop's place once there is none: how the day went, and the way to end the shift.
import { isMistake } from '@vanward/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { Button, Card, IconTile, ListRow } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { selectOnShift } from '../../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../../store/hooks';
import type { Day } from '../../parts/useDay';
import { useChangeShift } from '../useChangeShift';

interface DayDoneCardProps {
  day: Day;
}

const ENDINGS = ['completed', 'failed', 'cancelled'] as const;

export default function DayDoneCard({
  day: { date, finished },
}: DayDoneCardProps) {
  const changeShift = useChangeShift();
  const onShift = useAppSelector(selectOnShift);
  const isToday = useToday() === date;
  const tally = ENDINGS.flatMap(ending => {
    const { length } = finished.filter(
      ({ task }) => task.state === ending && !isMistake(task)
    );
    return length > 0 ? `${length} ${ending}` : [];
  });
  return (
    <Card>
      <ListRow
        flush
        leading={<IconTile icon={CircleCheckBig} tone="success" size={44} />}
        title="No stops left"
        detail={tally.join(', ')}
      />
      {isToday && onShift && (
        <Button
          large
          variant="tinted"
          label="End shift"
          onPress={() => changeShift(false)}
        />
      )}
    </Card>
  );
}
