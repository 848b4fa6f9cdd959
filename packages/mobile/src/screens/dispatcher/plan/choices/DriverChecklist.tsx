// The drivers, each with a box to tick.
import type { Member } from '@vanward/shared';
import { StyleSheet } from 'react-native';
import { useDriverFacts } from '../../../../components/tasks/useDriverFacts';
import { Avatar, Card, Checkbox, ListRow } from '../../../../components/ui';
import { space } from '../../../../theme/tokens';
import { describeLimits, VEHICLE_LOOKS } from '../../team/profile/profileWords';

interface DriverChecklistProps {
  date: string;
  drivers: Member[];
  chosenIds: string[];
  onChange: (ids: string[], chosen: boolean) => void;
}

export default function DriverChecklist({
  date,
  drivers,
  chosenIds,
  onChange,
}: DriverChecklistProps) {
  const factsOf = useDriverFacts(date);
  const allIds = drivers.map(driver => driver.id);
  const some = chosenIds.length > 0 && 'mixed';
  return (
    <Card rows>
      <ListRow
        title={`${chosenIds.length} of ${drivers.length} chosen`}
        style={styles.row}
        trailing={
          <Checkbox
            hideLabel
            label="All drivers"
            value={chosenIds.length === drivers.length || some}
            onChange={chosen => onChange(allIds, chosen)}
          />
        }
      />
      {drivers.map(driver => (
        <ListRow
          key={driver.id}
          leading={<Avatar member={driver} size={32} />}
          title={driver.name}
          detail={factsOf(
            driver,
            driver.vehicle !== 'car' && VEHICLE_LOOKS[driver.vehicle].label,
            describeLimits(driver)
          )}
          style={styles.row}
          trailing={
            <Checkbox
              hideLabel
              label={driver.name}
              value={chosenIds.includes(driver.id)}
              onChange={chosen => onChange([driver.id], chosen)}
            />
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, paddingRight: space.xs },
});
