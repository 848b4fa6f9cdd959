// Reads a problem in VROOM's format, and refuses the parts that the planner cannot honour.
import { z } from 'zod';
import type { Interval, Problem, Profile } from '../types';

const whole = z.int().nonnegative();

const interval = z
  .tuple([whole, whole])
  .refine(([from, to]) => from <= to, 'A window cannot end before it starts')
  .transform(([from, to]): Interval => ({ from, to }));

const atMostOne = <Item extends z.ZodType>(item: Item, what: string) =>
  z
    .array(item)
    .max(1, `Only one ${what} is supported`)
    .transform(items => items[0])
    .optional();

const only = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject(shape, {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? `Not supported: ${issue.keys.join(', ')}`
        : undefined,
  });

const ignored = z.unknown().optional();
const fixedAt = (value: number) =>
  z.literal(value, `Only ${value} is supported`).optional();
const amount = atMostOne(whole, 'kind of load');
const windows = atMostOne(interval, 'time window');

const job = only({
  id: whole,
  location_index: whole,
  service: whole.default(0),
  time_windows: windows,
  delivery: amount,
  amount,
  pickup: z.array(fixedAt(0)).optional(),
  skills: z.array(whole).max(0, 'Skills are not supported').optional(),
  setup: fixedAt(0),
  priority: fixedAt(0),
  description: ignored,
  location: ignored,
});

const pause = only({
  id: whole,
  service: whole.default(0),
  time_windows: windows,
  description: ignored,
});

const vehicle = only({
  id: whole,
  profile: z.string().default('car'),
  start_index: whole.optional(),
  end_index: whole.optional(),
  capacity: amount,
  time_window: interval.optional(),
  breaks: atMostOne(pause, 'break'),
  costs: only({
    fixed: fixedAt(0),
    per_hour: fixedAt(3600),
    per_task_hour: fixedAt(0),
    per_km: fixedAt(0),
  }).optional(),
  speed_factor: fixedAt(1),
  description: ignored,
  start: ignored,
  end: ignored,
  skills: ignored,
  type: ignored,
}).refine(
  ({ start, start_index, end, end_index }) =>
    (!start || start_index !== undefined) && (!end || end_index !== undefined),
  'Coordinates are not enough: give start_index and end_index'
);

// One check for a whole row: a schema for each of a million cells would take a second.
const row = z.custom<number[]>(
  cells =>
    Array.isArray(cells) &&
    cells.every(cell => typeof cell === 'number' && cell >= 0),
  'A row must hold numbers, none negative'
);

const matrix = z
  .array(row)
  .refine(
    rows => rows.every(({ length }) => length === rows.length),
    'A matrix must be square'
  )
  .transform(rows => {
    const cells = new Float64Array(rows.length ** 2);
    rows.forEach((values, index) => cells.set(values, index * rows.length));
    return cells;
  });

const profile = only({
  durations: matrix,
  distances: matrix.optional(),
  costs: matrix.optional(),
}).transform(({ durations, distances = durations, costs }): Profile => ({
  durations,
  distances,
  costs,
}));

const file = only({
  vehicles: z.array(vehicle),
  jobs: z
    .array(job)
    .refine(
      jobs => new Set(jobs.map(({ id }) => id)).size === jobs.length,
      'Two jobs have the same id'
    ),
  matrices: z.record(z.string(), profile),
  shipments: z.array(ignored).max(0, 'Shipments are not supported').optional(),
  options: ignored,
  meta: ignored,
});

const ALWAYS = { from: 0, to: Infinity };

export function readVroomProblem(json: unknown) {
  const parsed = file.safeParse(json);
  if (!parsed.success) {
    const { message, path } = parsed.error.issues[0]!;
    throw new Error(`${message} (at ${z.core.toDotPath(path) || 'the top'}).`);
  }
  const { vehicles, jobs, matrices } = parsed.data;
  const problem: Problem = {
    profiles: Object.values(matrices),
    stops: jobs.map(job => ({
      place: job.location_index,
      service: job.service,
      window: job.time_windows,
      load: job.delivery ?? job.amount,
    })),
    vehicles: vehicles.map(vehicle => ({
      profile: Object.keys(matrices).indexOf(vehicle.profile),
      start: vehicle.start_index,
      end: vehicle.end_index,
      hours: vehicle.time_window ?? ALWAYS,
      capacity: vehicle.capacity,
      break: vehicle.breaks && {
        duration: vehicle.breaks.service,
        window: vehicle.breaks.time_windows ?? ALWAYS,
      },
    })),
  };
  return { problem, jobIds: jobs.map(({ id }) => id) };
}
