// A driver's vehicle and hours, in words.
import {
  formatDuration,
  formatLoad,
  formatOpenSpans,
  t,
  type LoadUnits,
  type Member,
  type Vehicle,
} from '@vanward/shared';
import Bike from 'lucide-react-native/icons/bike';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type { IconShape } from '../../../../components/ui';

export const vehicleLooks = (): Record<
  Vehicle,
  { label: string; icon: IconShape }
> => ({
  car: { label: t('Car or van'), icon: Van },
  truck: { label: t('Truck'), icon: Truck },
  bicycle: { label: t('Bicycle'), icon: Bike },
});

export const describeHours = ({ workHours }: Pick<Member, 'workHours'>) =>
  workHours ? formatOpenSpans([workHours]) : t('No set hours');

export function describeLimits(driver: Member, units: LoadUnits) {
  const { workBreak, capacity, maxWeight, maxDayMin, reloadMin } = driver;
  const room = formatLoad(
    { load: capacity ?? 0, weight: maxWeight ?? 0 },
    units
  );
  return [
    describeHours(driver),
    maxDayMin &&
      t('At most {duration}', { duration: formatDuration(maxDayMin * 60) }),
    workBreak && t('{minutes} min break', { minutes: workBreak.minutes }),
    room && t('Holds {load}', { load: room }),
    reloadMin !== null && t('Reloads', { context: 'the driver does' }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const describeProfile = (driver: Member, units: LoadUnits) =>
  `${vehicleLooks()[driver.vehicle].label} · ${describeLimits(driver, units)}`;
