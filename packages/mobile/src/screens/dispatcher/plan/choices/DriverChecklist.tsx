// The drivers, each with a box to tick, and then those who have the day off.
import { driverOn, t, type LoadUnits, type Member } from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDriverFacts } from '../../../../components/tasks/useDriverFacts';
import {
  Avatar,
  Badge,
  Card,
  CheckRow,
  ListRow,
} from '../../../../components/ui';
import { takeFocus } from '../../../../helpers/keys/takeFocus';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import { describeLimits, vehicleLooks } from '../../team/profile/profileWords';

interface DriverChecklistProps {
  date: string;
  drivers: Member[];
  absent: Member[];
  chosenIds: string[];
  onChange: (ids: string[], chosen: boolean) => void;
}

/** The rest of a large fleet is drawn only when asked for, so that the screen opens quickly. */
const FIRST_SHOWN = 20;

/** The driver's hours and limits on that date. A day off has none. */
function describeDay(driver: Member, date: string, units: LoadUnits) {
  const day = driverOn(driver, date);
  if (day.off) return [];
  return [
    day.vehicle !== 'car' && vehicleLooks()[day.vehicle].label,
    describeLimits(day, units),
    day.skills.join(', '),
  ];
}

export default function DriverChecklist({
  date,
  drivers: everyone,
  absent,
  chosenIds,
  onChange,
}: DriverChecklistProps) {
  const firm = useOrganisation();
  const factsOf = useDriverFacts(date);
  const drivers = everyone.filter(driver => !absent.includes(driver));
  const [partlyChosen] = useState(chosenIds.length < drivers.length);
  const [unfolded, setUnfolded] = useState(false);
  const shown =
    partlyChosen || unfolded ? drivers : drivers.slice(0, FIRST_SHOWN);
  const allIds = drivers.map(driver => driver.id);
  const some = chosenIds.length > 0 && 'mixed';
  return (
    <Card rows>
      {drivers.length > 1 && (
        <CheckRow
          label={t('All drivers')}
          detail={t('{chosen, number} of {total, number} chosen', {
            chosen: chosenIds.length,
            total: drivers.length,
            context: 'drivers',
          })}
          value={chosenIds.length === drivers.length || some}
          onChange={chosen => onChange(allIds, chosen)}
          style={styles.row}
        />
      )}
      {shown.map((driver, index) => (
        <CheckRow
          key={driver.id}
          ref={unfolded && index === FIRST_SHOWN ? takeFocus : undefined}
          leading={<Avatar member={driver} size={32} />}
          label={driver.name}
          detail={factsOf(driver, ...describeDay(driver, date, firm))}
          value={chosenIds.includes(driver.id)}
          onChange={chosen => onChange([driver.id], chosen)}
          style={styles.row}
        />
      ))}
      {shown.length < drivers.length && (
        <ListRow
          tone="info"
          title={t('Show all {count, number} drivers', {
            count: drivers.length,
          })}
          trailing={null}
          onPress={() => setUnfolded(true)}
        />
      )}
      {absent.map(driver => (
        <ListRow
          key={driver.id}
          leading={<Avatar member={driver} size={32} />}
          title={driver.name}
          tone="neutral"
          aside={<Badge label={t('Day off')} />}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
});
