// The fields that planning depends on, as text that tells whether any has changed.
import type { Member, Task } from '@vanward/shared';

export const demandsOf = (
  task: Pick<Task, 'lat' | 'lng' | 'durationMin' | 'load'> &
    Record<'windowStart' | 'windowEnd', Date | string | null>
) =>
  JSON.stringify([
    task.lat,
    task.lng,
    task.windowStart,
    task.windowEnd,
    task.durationMin,
    task.load,
  ]);

export const equipmentOf = (driver: Member) =>
  JSON.stringify([
    driver.vehicle,
    driver.capacity,
    driver.workHours,
    driver.workBreak,
    [driver.startPlace, driver.endPlace].map(place => [place?.lat, place?.lng]),
  ]);
