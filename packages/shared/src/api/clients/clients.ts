// The client list: finding, keeping, merging and erasing clients.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, idSchema, numeral, text, versionSchema } from '../fields';
import { taskSchema } from '../work/tasks';
import { visitFactsSchema } from '../work/visits';
import { clientFieldsSchema, clientSchema, MAX_CLIENTS } from './client';
import { recurrenceSchema, standingOrderSchema } from './standingOrders';

export const CLIENTS_PAGE_SIZE = 50;
export const VISITS_PAGE_SIZE = 10;

const filterSchema = z.enum(['all', 'repeating', 'duplicates']);
export type ClientFilter = z.infer<typeof filterSchema>;

const listedClientSchema = clientSchema.extend({
  /** Of their standing orders that have not ended. */
  recurrences: z.array(recurrenceSchema),
});
export type ListedClient = z.infer<typeof listedClientSchema>;

const clientDetailSchema = clientSchema.extend({
  formerNumbers: z.array(z.string()),
  /** Who had most of their recent tasks. */
  recentDriverId: idSchema.nullable(),
  standingOrders: z.array(standingOrderSchema),
  /** The earliest of them. */
  openTasks: z.array(taskSchema),
  openTaskCount: z.int(),
  /** Other clients who may be the same. */
  lookalikes: z.array(clientSchema),
});
export type ClientDetail = z.infer<typeof clientDetailSchema>;

const clientVisitSchema = visitFactsSchema
  .pick({
    number: true,
    driverName: true,
    state: true,
    arrivedAt: true,
    endedAt: true,
    onTime: true,
    failReason: true,
  })
  .extend({
    ...taskSchema.pick({ title: true, date: true }).shape,
    taskId: idSchema,
  });
export type ClientVisit = z.infer<typeof clientVisitSchema>;

export const clientDraftSchema = clientFieldsSchema
  .partial()
  .required({ name: true, address: true, lat: true, lng: true })
  .extend({ id: idSchema });
export type ClientDraft = z.infer<typeof clientDraftSchema>;

const page = numeral(MAX_CLIENTS).default(1);
const ofClient = { access: 'dispatcher', params: idParams } as const;

export const clientApi = {
  list: endpoint({
    method: 'get',
    path: '/clients',
    summary: 'List the clients by name, fifty to a page',
    access: 'dispatcher',
    query: z.object({
      /** Words of a name, number, address, phone number or e-mail address. */
      q: text(200).default(''),
      show: filterSchema.default('all'),
      page,
    }),
    response: z.object({
      clients: z.array(listedClientSchema),
      total: z.int(),
    }),
  }),
  suggest: endpoint({
    method: 'get',
    path: '/client-suggestions',
    summary: 'Find the few clients whose name or number best fits some text',
    access: 'dispatcher',
    query: z.object({ q: text(200) }),
    response: z.object({ clients: z.array(clientSchema) }),
  }),
  create: endpoint({
    method: 'post',
    path: '/clients',
    summary: 'Create a client; sending the same id again changes nothing',
    access: 'dispatcher',
    body: clientDraftSchema,
    response: clientSchema,
    status: 201,
  }),
  saveFromTask: endpoint({
    ...ofClient,
    method: 'post',
    path: '/tasks/:id/client',
    summary:
      "Save a task's client to the list, or link it to the one with that name and address",
    response: clientSchema,
  }),
  get: endpoint({
    ...ofClient,
    method: 'get',
    path: '/clients/:id',
    summary: 'Read a client with their standing orders and open tasks',
    response: clientDetailSchema,
  }),
  visits: endpoint({
    ...ofClient,
    method: 'get',
    path: '/clients/:id/visits',
    summary: "List a client's visits, the latest first, ten to a page",
    query: z.object({ page }),
    response: z.object({ visits: z.array(clientVisitSchema), total: z.int() }),
  }),
  update: endpoint({
    ...ofClient,
    method: 'patch',
    path: '/clients/:id',
    summary:
      'Change a client, and their unstarted tasks with them; a stale version, if one is given, gets 409',
    body: clientFieldsSchema.extend({ version: versionSchema }).partial(),
    response: clientSchema,
  }),
  merge: endpoint({
    ...ofClient,
    method: 'post',
    path: '/clients/:id/merge',
    summary:
      "Give this client a duplicate's tasks, visits and standing orders, and remove the duplicate",
    body: z.object({ duplicateId: idSchema }),
    response: clientSchema,
  }),
  erase: endpoint({
    ...ofClient,
    method: 'delete',
    path: '/clients/:id',
    summary: 'Erase a client from everything, and cancel their unstarted tasks',
    access: 'admin',
  }),
};
