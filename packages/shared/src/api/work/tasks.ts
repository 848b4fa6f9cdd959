// Tasks, their history and their figures.
import { z } from 'zod';
import { TASK_STATES } from '../../rules/taskStates';
import { openingHoursSchema } from '../clients/openingHours';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  emailSchema,
  idParams,
  idSchema,
  instantSchema,
  placeSchema,
  requiredText,
  skillsSchema,
  text,
  versionSchema,
  weightSchema,
  wholeNumber,
} from '../fields';
import { ratingSchema } from '../messages/ratings';
import { toldSlotSchema } from '../messages/toldSlot';
import { metadataSchema } from '../integrations/metadata';
import { documentSchema, proofSchema } from './files';
import { itemList, itemSchema, loadedSchema, moneySchema } from './items';
import { outcomeSchema } from './outcomes';
import { requirementsSchema } from './requirements';
import { figuresSchema, visitFactsSchema } from './visits';

export const TASK_TYPES = ['delivery', 'pickup', 'service'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const PRIORITIES = ['normal', 'urgent'] as const;

/** How the pin was found. `street` is approximate; `manual` was placed by hand. */
export const PIN_SOURCES = ['house', 'street', 'place', 'manual'] as const;

/** What a dispatcher should look into. */
export const TASK_FLAGS = [
  'completed_after_cancel',
  'completed_after_reassign',
  'completed_after_fail',
  'signature_missing',
  'failed_after_reassign',
  'pickup_missed',
  'completed_before_pickup',
  'items_short',
  'amount_differs',
  'scan_missing',
  'checklist_missing',
  'photo_missing',
  'mistake',
  'office_overruled',
  'poor_rating',
] as const;
export type TaskFlag = (typeof TASK_FLAGS)[number];

const durationSchema = wholeNumber(0, 1440);

/** Everything that a dispatcher can set. */
export const taskFieldsSchema = placeSchema.extend({
  title: requiredText(200, 'Enter a title'),
  type: z.enum(TASK_TYPES, 'Choose delivery, pickup or service'),
  pinSource: z.enum(PIN_SOURCES).nullable(),
  date: dateSchema,
  windowStart: instantSchema.nullable(),
  windowEnd: instantSchema.nullable(),
  /** Another chance, after the first window has ended. */
  secondWindowStart: instantSchema.nullable(),
  secondWindowEnd: instantSchema.nullable(),
  /** When the goods are ready: at the stop for a pickup, else at the depot. */
  readyAt: instantSchema.nullable(),
  /** Null, or left out of a new task, it is the client's usual or the learnt one. */
  durationMin: durationSchema.nullable(),
  load: wholeNumber(0, 1_000_000),
  weight: weightSchema,
  /** Its driver should have every one. */
  skills: skillsSchema,
  priority: z.enum(PRIORITIES, 'Choose normal or urgent'),
  /** On a drop, the task at which its goods are picked up. */
  pickupId: idSchema.nullable(),
  notes: text(5000),
  /** The firm's own order number, by which an import finds the task again. */
  reference: text(100).nullable(),
  /** A client from the firm's list, whose details fill in what is left out. */
  clientId: idSchema.nullable(),
  /** The client's opening hours do not bind it. */
  outsideHours: z.boolean(),
  clientName: text(200).nullable(),
  clientPhone: text(40).nullable(),
  clientEmail: emailSchema.nullable(),
  driverId: idSchema.nullable(),
  /** Plan day leaves a locked task with its driver. */
  locked: z.boolean(),
  items: itemList(itemSchema),
  /** For the driver to collect. */
  amountDue: moneySchema.nullable(),
  ...requirementsSchema.shape,
  /** Any JSON object, kept for other software. An edit replaces all of it. */
  metadata: metadataSchema,
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskDraftSchema = taskFieldsSchema.partial().extend({
  id: idSchema,
  ...taskFieldsSchema.pick({
    title: true,
    type: true,
    address: true,
    lat: true,
    lng: true,
    date: true,
  }).shape,
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;

/** With a `clientId` the place may be left out, and with an address that is certain, its pin. */
export const taskRequestSchema = taskDraftSchema.partial({
  address: true,
  lat: true,
  lng: true,
});
export type TaskRequest = z.infer<typeof taskRequestSchema>;

export const halfSchema = taskRequestSchema.omit({
  type: true,
  pickupId: true,
});

export const DEFAULT_DURATION_MIN = 5;

export const taskSchema = taskFieldsSchema.extend({
  id: idSchema,
  orgId: idSchema,
  durationMin: durationSchema,
  /** Someone gave the duration, on the task or its client. Any other follows what is learnt until the task starts. */
  durationTyped: z.boolean(),
  state: z.enum(TASK_STATES),
  /** When it entered this state, by the time of the tap. */
  stateAt: instantSchema,
  /** As of this answer only: order comes from the route's `taskIds`. */
  routeIndex: z.int().nullable(),
  signatureKey: idSchema.nullable(),
  signerName: z.string().nullable(),
  failReason: z.string().nullable(),
  /** What was recorded when it was completed or failed, if anything. */
  outcome: outcomeSchema.nullable(),
  loaded: loadedSchema.nullable(),
  /** What its client was last told. `slotOf` says whether that still holds. */
  toldSlot: toldSlotSchema.nullable(),
  /** Left for the driver, on the client's page. */
  clientNote: z.string().nullable(),
  flags: z.array(z.enum(TASK_FLAGS)),
  /** A dispatcher has dismissed its failure or flags from Attention. The next change of state clears it. */
  reviewed: z.boolean(),
  /** The task that this one tries again, finishes or replaces, and the reverse link. */
  retryOfId: idSchema.nullable(),
  retriedAsId: idSchema.nullable(),
  /** On a drop that was moved after its pickup was made, the driver who holds the goods. */
  goodsWithId: idSchema.nullable(),
  /** Its client's, with the zone of their clock times. */
  openingHours: z
    .object({ week: openingHoursSchema, timezone: z.string() })
    .nullable(),
  /** Its client's standing note. Only a driver's own list has it. */
  standingNote: z.string().optional(),
  standingOrderId: idSchema.nullable(),
  /** The shop or other software whose API key created it. */
  senderId: idSchema.nullable(),
  senderName: z.string().nullable(),
  /** Why automatic dispatch gave it no driver. A new state or date clears it. */
  dispatchObstacle: z.string().nullable(),
  version: versionSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Task = z.infer<typeof taskSchema>;

const taskEventSchema = z.object({
  /** For a driver's step, the id of its action. */
  id: idSchema,
  taskId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  fromState: z.enum(TASK_STATES),
  toState: z.enum(TASK_STATES),
  at: instantSchema,
  receivedAt: instantSchema,
  /** Kept in history and figures without having moved the state. */
  recorded: z.boolean(),
  reason: z.string().nullable(),
  signerName: z.string().nullable(),
  /** Deleted when the driver's location points expire. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  metresFromPin: z.int().nullable(),
});

/** One change to a task: its creation, an edit, an assignment or a step. */
const historyEntrySchema = taskEventSchema.extend({
  created: z.boolean(),
  /** What made the change in that member's name, if they did not make it themselves. */
  via: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('key'), name: z.string() }),
      z.object({
        kind: z.enum([
          'auto_dispatch',
          'standing_order',
          'client_list',
          'client',
        ]),
      }),
    ])
    .nullable(),
  /** By the name of each field that it changed. `document` gives the name of a file, and `photo` the id of one that was removed. */
  changes: z.record(
    z.string(),
    z.object({ from: z.unknown(), to: z.unknown() })
  ),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const visitSchema = taskFieldsSchema
  .pick({
    title: true,
    type: true,
    reference: true,
    clientId: true,
    clientName: true,
    address: true,
    lat: true,
    lng: true,
    date: true,
    windowStart: true,
    windowEnd: true,
    secondWindowStart: true,
    secondWindowEnd: true,
  })
  .extend(visitFactsSchema.shape);
export type Visit = z.infer<typeof visitSchema>;

const clientEditsSchema = taskFieldsSchema
  .pick({
    address: true,
    lat: true,
    lng: true,
    pinSource: true,
    clientName: true,
    clientPhone: true,
    clientEmail: true,
  })
  .partial();
export type ClientEdits = z.infer<typeof clientEditsSchema>;

const taskDetailSchema = taskSchema.extend({
  /** A drop's pickup, or a pickup's drop. */
  otherHalf: taskSchema.nullable(),
  /** By the id of either half: what has changed in the client list since its work began. Only the office gets it. */
  clientEdits: z.record(z.string(), clientEditsSchema).optional(),
  /** The changes of state, in order of receipt. */
  events: z.array(taskEventSchema),
  /** Every change, in order of receipt. Empty for a driver. */
  history: z.array(historyEntrySchema),
  /** A driver gets only their own. */
  visits: z.array(visitSchema),
  documents: z.array(documentSchema),
  proofs: z.array(proofSchema),
  /** Null for a driver. */
  rating: ratingSchema.nullable(),
  /** Summed over all of its visits. */
  metrics: figuresSchema.extend({ taskId: idSchema }),
  /** The path driven, as one encoded polyline for each time en route. */
  paths: z.array(z.string()),
  /** When the driver should be there, or null if that cannot be said. Only API keys get it: the app works it out itself. */
  expectedAt: instantSchema.nullable().optional(),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

/** Refuses a field that tasks do not have. What can only be read is passed over, so a task can be sent back whole. */
export function ofKnownFields<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>) {
  const strict = z.strictObject(shape, {
    error: ({ code }) =>
      code === 'unrecognized_keys' ? 'Tasks have no such field' : undefined,
  });
  const readOnly = new Set(
    Object.keys(taskDetailSchema.shape).filter(name => !(name in shape))
  );
  return z.preprocess(
    (given: z.input<typeof strict>) =>
      typeof given === 'object' && given && !Array.isArray(given)
        ? Object.fromEntries(
            Object.entries(given).filter(([name]) => !readOnly.has(name))
          )
        : given,
    strict
  );
}

export const taskApi = {
  create: endpoint({
    method: 'post',
    path: '/tasks',
    summary: 'Create a task; sending the same id again changes nothing',
    access: 'dispatcher',
    body: ofKnownFields(taskRequestSchema),
    response: taskSchema,
    status: 201,
  }),
  createPair: endpoint({
    method: 'post',
    path: '/tasks/pairs',
    summary:
      'Create a pickup and its drop together; sending the same ids again changes nothing',
    access: 'dispatcher',
    body: z.object({
      pickup: ofKnownFields(halfSchema),
      drop: ofKnownFields(halfSchema),
    }),
    response: z.object({ pickup: taskSchema, drop: taskSchema }),
    status: 201,
  }),
  listLeftActive: endpoint({
    method: 'get',
    path: '/attention/left-active',
    summary: 'List the tasks that are under way on a day other than today',
    access: 'dispatcher',
    response: z.object({ tasks: z.array(taskSchema) }),
  }),
  listPoorlyRated: endpoint({
    method: 'get',
    path: '/attention/poor-ratings',
    summary:
      'List the tasks of the last 30 days whose poor ratings no one has dismissed',
    access: 'dispatcher',
    response: z.object({ tasks: z.array(taskSchema) }),
  }),
  get: endpoint({
    method: 'get',
    path: '/tasks/:id',
    summary:
      'Read a task with its history, visits, documents, proof and figures',
    access: 'member',
    params: idParams,
    response: taskDetailSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/tasks/:id',
    summary:
      'Change a task; a stale version gets 409, and a new address without coordinates is looked up',
    access: 'dispatcher',
    params: idParams,
    body: ofKnownFields(
      taskFieldsSchema.partial().extend({ version: versionSchema })
    ),
    response: taskSchema,
  }),
  review: endpoint({
    method: 'put',
    path: '/tasks/:id/review',
    summary:
      "Dismiss a task's failure or flags from Attention, or bring them back",
    access: 'dispatcher',
    params: idParams,
    body: z.object({ version: versionSchema, reviewed: z.boolean() }),
    response: taskSchema,
  }),
  retry: endpoint({
    method: 'post',
    path: '/tasks/:id/retry',
    summary:
      'Try a failed task again, or send the rest of a partial one, as a linked new task',
    access: 'dispatcher',
    params: idParams,
    body: z.object({
      id: idSchema,
      date: dateSchema,
      driverId: idSchema.nullish(),
      /** Without these, it keeps whichever of its windows are still to come on that date. */
      windowStart: instantSchema.nullish(),
      windowEnd: instantSchema.nullish(),
    }),
    response: taskSchema,
    status: 201,
  }),
};
