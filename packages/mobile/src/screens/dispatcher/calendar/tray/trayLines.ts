// The tray's lines: each driver's name, then their stops in route order.
import { isOpen } from '@vanward/shared';
import type { Listing } from '../calendarContext';
import type { DriverDay, Stop } from '../layout/driverDays';

export interface TrayLine {
  key: string;
  /** Holds only the stops that are listed. */
  driverDay: DriverDay;
  /** A heading has none. */
  stop?: Stop;
}

/** Without a driver, a task has no place on the grid. */
const isUnscheduled = ({ task }: Stop) => isOpen(task.state) && !task.driverId;

const isListed = ({ task }: Stop, { driverId, taskIds }: Listing) =>
  task.driverId === driverId && (taskIds?.includes(task.id) ?? true);

export const trayLines = (
  driverDays: readonly DriverDay[],
  listing: Listing | null
) =>
  driverDays.flatMap((whole): TrayLine[] => {
    const stops = whole.stops.filter(stop =>
      listing ? isListed(stop, listing) : isUnscheduled(stop)
    );
    if (stops.length === 0) return [];
    const driverDay = { ...whole, stops };
    return [
      { key: `${driverDay.driver?.id} ${driverDay.date}`, driverDay },
      ...stops.map(stop => ({ key: stop.task.id, driverDay, stop })),
    ];
  });
