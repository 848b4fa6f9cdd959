// A driver's vehicle and hours, in words.
import { formatCount, type DriverProfile, type Vehicle } from '@vanward/shared';
import Bike from 'lucide-react-native/icons/bike';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type { IconShape } from '../../../../components/ui';

export const VEHICLE_LOOKS: Record<
  Vehicle,
  { label: string; icon: IconShape }
> = {
  car: { label: 'Car or van', icon: Van },
  truck: { label: 'Truck', icon: Truck },
  bicycle: { label: 'Bicycle', icon: Bike },
};

export const describeLimits = ({
  workHours,
  workBreak,
  capacity,
}: DriverProfile) =>
  [
    workHours ? `${workHours.start}–${workHours.end}` : 'No set hours',
    workBreak && `${workBreak.minutes} min break`,
    capacity && `Holds ${formatCount(capacity)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const describeProfile = (profile: DriverProfile) =>
  `${VEHICLE_LOOKS[profile.vehicle].label} · ${describeLimits(profile)}`;
