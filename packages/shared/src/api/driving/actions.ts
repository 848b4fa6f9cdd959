// Steps that change a task's state, sent in order and safe to send twice.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import {
  ACTION_TYPES,
  MIN_REASON_LENGTH,
  reasonTooShort,
} from '../../rules/taskStates';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  deviceInstantSchema,
  idSchema,
  pointSchema,
  requiredText,
  text,
  versionSchema,
  wholeNumber,
} from '../fields';
import { outcomeReportSchema } from '../work/outcomes';
import { taskSchema } from '../work/tasks';

export const MAX_ACTIONS = 1000;

export const signerNameSchema = requiredText(
  200,
  withError("Enter the client's name")
);
const reasonText = text(500);
export const reasonSchema = reasonText.min(MIN_REASON_LENGTH, {
  error: reasonTooShort,
});

const actionSchema = pointSchema.partial().extend({
  id: idSchema,
  taskId: idSchema,
  /** The task's version as the sender last had it from the server. */
  version: versionSchema,
  type: z.enum(ACTION_TYPES),
  /** The time of the tap. */
  at: deviceInstantSchema,
  reason: reasonText.optional(),
  /** The image travels as a proof upload with this id, so it never holds the step up. */
  signature: z
    .object({ proofId: idSchema, signerName: signerNameSchema })
    .optional(),
  /** With a Complete or Fail. A dispatcher who gives one records it on the driver's behalf. */
  outcome: outcomeReportSchema.optional(),
  /** The poll cursor on screen at the tap: what the phone had learnt by then. */
  cursor: text(200).optional(),
});
export type TaskAction = z.infer<typeof actionSchema>;

export const ACTION_STATUSES = ['applied', 'recorded', 'refused'] as const;

const actionResultSchema = z.object({
  id: idSchema,
  status: z.enum(ACTION_STATUSES),
  message: z.string().optional(),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

const madeReloadSchema = z.object({
  /** Of the route. */
  date: dateSchema,
  /** Which of the route's reloads, counted from 1. */
  number: wholeNumber(1, 1000),
  /** The time of the tap. */
  at: deviceInstantSchema,
});
export type MadeReload = z.infer<typeof madeReloadSchema>;

export const actionApi = {
  send: endpoint({
    method: 'post',
    path: '/actions',
    summary:
      "Send a driver's steps, or close tasks and mark mistakes as a dispatcher",
    access: 'member',
    body: z.object({ actions: z.array(actionSchema).max(MAX_ACTIONS) }),
    response: z.object({
      results: z.array(actionResultSchema),
      /** Those of the named tasks that the sender may read, as they are now. */
      tasks: z.array(taskSchema),
    }),
  }),
  confirmReload: endpoint({
    method: 'post',
    path: '/reloads',
    summary: 'Confirm a reload of your route; sending it again changes nothing',
    access: 'driver',
    formerDrivers: true,
    body: madeReloadSchema,
  }),
};
