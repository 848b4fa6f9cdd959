// Unassigned and the drivers, as the options of a choice.
import type { Member } from '@vanward/shared';
import { driverName } from '../../helpers/words/driverName';
import type { Option } from '../ui';
import DriverMark from './DriverMark';

export const driverOptions = (
  drivers: readonly Member[],
  describe?: (driver: Member) => string
): Option<string | null>[] =>
  [null, ...drivers].map(driver => ({
    value: driver?.id ?? null,
    label: driverName(driver),
    detail: driver ? describe?.(driver) : undefined,
    leading: <DriverMark driver={driver} />,
  }));
