// The link on which a client, who has no account, follows one task.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, instantSchema, pointSchema, text } from '../fields';
import { taskSchema } from './tasks';

const trackingSchema = taskSchema
  .pick({
    type: true,
    state: true,
    stateAt: true,
    date: true,
    windowStart: true,
    windowEnd: true,
    secondWindowStart: true,
    secondWindowEnd: true,
    address: true,
    lat: true,
    lng: true,
  })
  .extend({
    organisationName: z.string(),
    timezone: z.string(),
    /** Its day is over, and no one has come. */
    missed: z.boolean(),
    /** An earlier visit failed, and this is the task that tries it again. */
    secondTry: z.boolean(),
    /** Both are null unless a driver has yet to reach it. So is the time if nothing says where they are. */
    arrivalAt: instantSchema.nullable(),
    stopsBefore: z.int().nullable(),
    /** The arrival time rests on straight-line distances. */
    estimated: z.boolean(),
    /** Only while it is en route to this task, and once it has left the stop before. */
    van: pointSchema.extend({ at: instantSchema }).nullable(),
  });
export type Tracking = z.infer<typeof trackingSchema>;

const linksOfTask = {
  path: '/tasks/:id/tracking-link',
  access: 'dispatcher',
  params: idParams,
} as const;

export const trackingApi = {
  createLink: endpoint({
    ...linksOfTask,
    method: 'post',
    summary: 'Make a tracking link; earlier ones go on working',
    response: z.object({ url: z.string(), token: z.string() }),
    status: 201,
  }),
  countLinks: endpoint({
    ...linksOfTask,
    method: 'get',
    summary: "Count a task's working tracking links",
    response: z.object({ count: z.int() }),
  }),
  revokeLinks: endpoint({
    ...linksOfTask,
    method: 'delete',
    summary: 'Revoke every tracking link of a task',
  }),
  read: endpoint({
    method: 'get',
    path: '/tracking/:token',
    summary: 'Read what a tracking link shows',
    access: 'public',
    params: z.object({ token: text(200) }),
    response: trackingSchema,
  }),
};
