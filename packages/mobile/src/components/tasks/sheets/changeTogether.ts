// One date, window, duration or priority for several tasks, as a change to the board.
import {
  addDays,
  clockTimeSchema,
  dateSchema,
  instantAt,
  oneWindow,
  t,
  taskFieldsSchema,
  type BoardChange,
  type Task,
} from '@vanward/shared';
import { z } from 'zod';
import { endsAtEarlierTime } from '../../../helpers/taskWindow';
import { versioned } from '../../../store/board/changes';

/** Null leaves each task as it is. */
const valuesSchema = z.object({
  date: dateSchema.nullable(),
  window: z.enum(['set', 'none']).nullable(),
  windowStart: z.string().nullable(),
  windowEnd: z.string().nullable(),
  overnight: z.boolean(),
  durationMin: taskFieldsSchema.shape.durationMin,
  priority: taskFieldsSchema.shape.priority.nullable(),
});
type Values = z.infer<typeof valuesSchema>;

export const UNCHANGED: Values = {
  date: null,
  window: null,
  windowStart: null,
  windowEnd: null,
  overnight: false,
  durationMin: null,
  priority: null,
};

export const togetherSchema = valuesSchema.superRefine((values, context) => {
  if (values.window !== 'set') return;
  const refuse = (name: keyof Values, message: string) =>
    context.addIssue({ code: 'custom', path: [name], message });
  for (const name of ['windowStart', 'windowEnd'] as const)
    for (const { message } of clockTimeSchema.nullable().safeParse(values[name])
      .error?.issues ?? [])
      refuse(name, message);
  if (!values.windowStart && !values.windowEnd)
    refuse('windowEnd', t('Enter one time or both'));
  if (endsAtEarlierTime(values) && !values.overnight)
    refuse('overnight', t('The window cannot end before it starts'));
});

function windowOn(date: string, values: Values, timezone: string) {
  const at = (time: string | null, days: number) =>
    values.window === 'set' && time
      ? instantAt(addDays(date, days), time, timezone)
      : null;
  return oneWindow(
    at(values.windowStart, 0),
    at(values.windowEnd, Number(endsAtEarlierTime(values)))
  );
}

export function changeTogether(
  tasks: readonly Task[],
  values: Values,
  timezone: string
): BoardChange {
  const { date, window, durationMin, priority } = values;
  const edits = tasks.map(task => ({
    ...versioned(task),
    fields: {
      ...(window && windowOn(task.date, values, timezone)),
      ...(durationMin !== null && { durationMin }),
      ...(priority && { priority }),
    },
  }));
  if (!date) return { edits };

  // Unlike an edit of the date, a move takes the other half of a pair along.
  const moving = tasks.filter(task => task.date !== date);
  const moves = [...new Set(moving.map(task => task.driverId))].map(
    driverId => ({
      driverId,
      date,
      tasks: moving.filter(task => task.driverId === driverId).map(versioned),
    })
  );
  return { edits, moves };
}
