// A task's fields: those that can be set, and those that follow from its work.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { TASK_STATES } from '../../rules/taskStates';
import { openingHoursSchema } from '../clients/openingHours';
import {
  dateSchema,
  emailSchema,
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
import { toldSlotSchema } from '../messages/toldSlot';
import { metadataSchema } from '../integrations/metadata';
import { itemList, itemSchema, loadedSchema, moneySchema } from './items';
import { outcomeSchema } from './outcomes';
import { requirementsSchema } from './requirements';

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
  'cancelled_after_pickup',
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
  title: requiredText(200, withError('Enter a title')),
  type: z.enum(TASK_TYPES, withError('Choose delivery, pickup or service')),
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
  priority: z.enum(PRIORITIES, withError('Choose normal or urgent')),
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
  /** A code, such as `over_capacity`, for why automatic dispatch gave it no driver. A new state or date clears it. */
  dispatchObstacle: z.string().nullable(),
  version: versionSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Task = z.infer<typeof taskSchema>;
