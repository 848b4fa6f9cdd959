// The link on which a client, who has no account, follows one task.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  idParams,
  idSchema,
  instantSchema,
  localeSchema,
  pointSchema,
  text,
  tokenParams,
} from '../fields';
import { ratingDraftSchema, ratingSchema } from '../messages/ratings';
import { slotSchema } from '../messages/toldSlot';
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
    clientNote: true,
  })
  .extend({
    organisationName: z.string(),
    organisationPhone: z.string().nullable(),
    logoStorageKey: idSchema.nullable(),
    timezone: z.string(),
    /** The organisation's, if it has chosen one. */
    locale: localeSchema.nullable(),
    /** Its day is over, and no one has come. */
    missed: z.boolean(),
    /** An earlier visit failed, and this is the task that tries it again. */
    secondTry: z.boolean(),
    /** Both are null unless a driver has yet to reach it. So is the time if nothing says where they are. */
    arrivalAt: instantSchema.nullable(),
    stopsBefore: z.int().nullable(),
    /** The slot that the client was told, while it holds. */
    slot: slotSchema.nullable(),
    /** The slot until the van sets off, and then ever narrower. */
    expected: slotSchema.nullable(),
    runningLate: z.boolean(),
    /** The arrival time rests on straight-line distances. */
    estimated: z.boolean(),
    /** Only while it is en route to this task, and once it has left the stop before. */
    van: pointSchema.extend({ at: instantSchema }).nullable(),
    /** It takes a note and a rating. */
    takesAnswers: z.boolean(),
    rating: ratingSchema.nullable(),
    /** Once it is completed, if the organisation allows it. */
    proof: z
      .object({
        items: z.array(z.string()),
        takenBack: z.array(z.string()),
        photoKeys: z.array(idSchema),
      })
      .nullable(),
  });
export type Tracking = z.infer<typeof trackingSchema>;

export const clientNoteSchema = z.object({ note: text(500) });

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
    params: tokenParams,
    response: trackingSchema,
  }),
  file: endpoint({
    method: 'get',
    path: '/tracking/:token/files/:storageKey',
    summary: 'Download the logo or a photo that a tracking link shows',
    access: 'public',
    params: tokenParams.extend({ storageKey: idSchema }),
    produces: 'image/*',
  }),
  leaveNote: endpoint({
    method: 'put',
    path: '/tracking/:token/note',
    summary: "Replace the client's note for the driver",
    access: 'public',
    params: tokenParams,
    body: clientNoteSchema,
  }),
  rate: endpoint({
    method: 'put',
    path: '/tracking/:token/rating',
    summary: 'Rate a completed visit, or change the rating',
    access: 'public',
    params: tokenParams,
    body: ratingDraftSchema,
  }),
};
