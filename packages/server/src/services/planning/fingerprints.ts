// The fields that planning depends on, as text that tells whether any has changed.
import { TIME_FIELDS, typedDuration, type Task } from '@vanward/shared';
import type { TaskRow } from '../rows/taskRows';
import type { DriverDay } from './driverDays';

export const taskFingerprint = (task: Task | TaskRow) =>
  JSON.stringify([
    task.lat,
    task.lng,
    TIME_FIELDS.map(name => task[name]),
    typedDuration(task),
    task.toldSlot?.toldAt,
    task.openingHours,
    task.outsideHours,
    task.type,
    task.load,
    task.weight,
    task.skills,
    task.pickupId,
  ]);

export const driverFingerprint = (driver: DriverDay['driver']) =>
  JSON.stringify([
    driver.vehicle,
    driver.capacity,
    driver.maxWeight,
    driver.skills,
    driver.reloadMin,
    driver.off,
    driver.workHours,
    driver.workBreak,
    driver.maxDayMin,
    [driver.startPlace, driver.endPlace].map(place => [place?.lat, place?.lng]),
  ]);
