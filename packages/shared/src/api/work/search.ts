// Finding a task on any day, and when its driver is expected.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, numeral, text } from '../fields';
import { taskSchema } from './tasks';

export const MAX_SEARCH_LENGTH = 200;
export const USUAL_FOUND_TASKS = 20;
export const MAX_FOUND_TASKS = 100;

const expectedTimeSchema = z.object({
  taskId: idSchema,
  expectedAt: instantSchema,
  /** After its windows, or the slot that its client was told. */
  late: z.boolean(),
});
export type ExpectedTime = z.infer<typeof expectedTimeSchema>;

export const searchApi = {
  find: endpoint({
    method: 'get',
    path: '/tasks',
    summary:
      'Find tasks of any day by client, phone, reference, address, title or barcode, best first',
    access: 'dispatcher',
    query: z.object({
      q: text(MAX_SEARCH_LENGTH),
      limit: numeral(MAX_FOUND_TASKS).optional(),
    }),
    response: z.object({ tasks: z.array(taskSchema) }),
  }),
  expectedTimes: endpoint({
    method: 'post',
    path: '/expected-times',
    summary:
      'Say when the drivers of some tasks should be there, for those where it can be said',
    access: 'dispatcher',
    readOnly: true,
    body: z.object({ taskIds: z.array(idSchema).max(MAX_FOUND_TASKS) }),
    response: z.object({ times: z.array(expectedTimeSchema) }),
  }),
};
