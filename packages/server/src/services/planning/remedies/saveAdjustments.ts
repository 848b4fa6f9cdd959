// Stores a plan's adjustments as it is applied, and takes them back as it is undone.
import { isDeepStrictEqual } from 'node:util';
import {
  exceptionFor,
  type Adjustment,
  type BoardChange,
} from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import type { Replaced } from '../../../db/schema';
import { showTask } from '../../rows/taskRows';
import { saveDriverDate } from '../../team/driverDates';
import type { Rearrangement } from '../plans/rearrange';
import { timesFor } from './adjust';

type Edits = NonNullable<BoardChange['edits']>;

const keysOf = <Fields extends object>(fields: Fields) =>
  Object.keys(fields) as (keyof Fields)[];

/** Saves the drivers' dates. Gives the edits that the tasks need, and what both replace. */
export async function saveAdjustments(
  change: OrgChange,
  { date, days, transfers }: Rearrangement,
  adjustments: Adjustment[],
  timezone: string
) {
  const replaced: Replaced = { days: {}, tasks: {} };
  const edits: Edits = [];
  for (const day of days) {
    const { id } = day.driver;
    const [from = {}, to] = [
      day.driver.days[date],
      exceptionFor(day.driver, adjustments, timezone),
    ];
    if (keysOf(to).length === 0) continue;
    replaced.days[id] = { from, to };
    await saveDriverDate(change, { id, date }, { ...from, ...to });
  }
  for (const task of adjustments.length > 0
    ? transfers.map(({ task }) => showTask(task))
    : []) {
    const to = timesFor(task, adjustments);
    if (keysOf(to).length === 0) continue;
    const from = Object.fromEntries(keysOf(to).map(name => [name, task[name]]));
    replaced.tasks[task.id] = { from, to };
    edits.push({ id: task.id, version: task.version, fields: to });
  }
  return { edits, replaced };
}

/** The former values of the fields that nobody has changed since. */
const takenBack = <Fields extends object>(
  present: NoInfer<Fields>,
  { from, to }: Record<'from' | 'to', Fields>
) =>
  Object.fromEntries(
    keysOf(to)
      .filter(name => isDeepStrictEqual(present[name], to[name]))
      .map(name => [name, from[name]])
  );

export async function restoreAdjusted(
  change: OrgChange,
  { date, days, transfers }: Rearrangement,
  replaced?: Replaced
): Promise<Edits> {
  for (const { driver } of days) {
    const [present, adjusted] = [driver.days[date], replaced?.days[driver.id]];
    if (!present || !adjusted) continue;
    const fields = Object.entries<unknown>({
      ...present,
      ...takenBack(present, adjusted),
    }).filter(([, value]) => value !== undefined);
    await saveDriverDate(
      change,
      { id: driver.id, date },
      fields.length > 0 ? Object.fromEntries(fields) : null
    );
  }
  return transfers.flatMap(({ task }) => {
    const adjusted = replaced?.tasks[task.id];
    return adjusted
      ? {
          id: task.id,
          version: task.version,
          fields: takenBack(showTask(task), adjusted),
        }
      : [];
  });
}
