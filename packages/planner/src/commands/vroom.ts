// Reads a problem in VROOM's format, and refuses the parts that the planner cannot honour.
import { z } from 'zod';
import type { Interval, Problem, Profile, Stop } from '../types';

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
const load = z.array(whole).optional();
const skills = z.array(whole.transform(String)).optional();
const priority = whole.max(100).optional();

const visit = {
  id: whole,
  location_index: whole,
  service: whole.default(0),
  time_windows: z.array(interval).optional(),
  setup: fixedAt(0),
  description: ignored,
  location: ignored,
};

const job = only({
  ...visit,
  delivery: load,
  amount: load,
  pickup: load,
  release: whole.optional(),
  skills,
  priority,
});

const shipment = only({
  pickup: only(visit),
  delivery: only(visit),
  amount: load,
  skills,
  priority,
});

const vehicleBreak = only({
  id: whole,
  service: whole.default(0),
  time_windows: atMostOne(interval, 'time window'),
  description: ignored,
});

const vehicle = only({
  id: whole,
  profile: z.string().default('car'),
  start_index: whole.optional(),
  end_index: whole.optional(),
  reload_index: whole.optional(),
  capacity: load,
  skills,
  max_duration: whole.optional(),
  time_window: interval.optional(),
  breaks: atMostOne(vehicleBreak, 'break'),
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

const hasDistinctIds = (visits: { id: number }[]) =>
  new Set(visits.map(({ id }) => id)).size === visits.length;

const file = only({
  vehicles: z.array(vehicle),
  jobs: z
    .array(job)
    .refine(hasDistinctIds, 'Two jobs have the same id')
    .default([]),
  shipments: z
    .array(shipment)
    .refine(
      all =>
        hasDistinctIds(all.map(({ pickup }) => pickup)) &&
        hasDistinctIds(all.map(({ delivery }) => delivery)),
      'Two pickups or two deliveries have the same id'
    )
    .default([]),
  matrices: z.record(z.string(), profile),
  options: ignored,
  meta: ignored,
});

const ALWAYS = { from: 0, to: Infinity };

const stopAt = (visit: z.infer<typeof shipment>['pickup']): Stop => ({
  place: visit.location_index,
  service: visit.service,
  windows: visit.time_windows,
});

/** `ids[i]` is the file's id for stop i: the jobs, and then each shipment's pickup and delivery. */
export function readVroomProblem(json: unknown) {
  const parsed = file.safeParse(json);
  if (!parsed.success) {
    const { message, path } = parsed.error.issues[0]!;
    throw new Error(`${message} (at ${z.core.toDotPath(path) || 'the top'}).`);
  }
  const { vehicles, jobs, shipments, matrices } = parsed.data;
  const problem: Problem = {
    profiles: Object.values(matrices),
    stops: [
      ...jobs.map(job => ({
        ...stopAt(job),
        delivery: job.delivery ?? job.amount,
        pickup: job.pickup,
        release: job.release,
        skills: job.skills,
        priority: job.priority,
      })),
      ...shipments.flatMap(
        ({ pickup, delivery, amount, skills, priority }, index) => [
          {
            ...stopAt(pickup),
            pickup: amount,
            drop: jobs.length + 2 * index + 1,
            skills,
            priority,
          },
          stopAt(delivery),
        ]
      ),
    ],
    vehicles: vehicles.map(vehicle => ({
      profile: Object.keys(matrices).indexOf(vehicle.profile),
      start: vehicle.start_index,
      end: vehicle.end_index,
      hours: vehicle.time_window ?? ALWAYS,
      maxDuration: vehicle.max_duration,
      capacity: vehicle.capacity,
      skills: vehicle.skills,
      reload:
        vehicle.reload_index === undefined
          ? undefined
          : { place: vehicle.reload_index, duration: 0 },
      break: vehicle.breaks && {
        duration: vehicle.breaks.service,
        window: vehicle.breaks.time_windows ?? ALWAYS,
      },
    })),
  };
  const halves = shipments.flatMap(({ pickup, delivery }) => [
    pickup,
    delivery,
  ]);
  return { problem, ids: [...jobs, ...halves].map(({ id }) => id) };
}
