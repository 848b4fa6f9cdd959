// How far a long call has got. Its caller chooses an id for it, and asks here while awaiting the answer.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams } from '../fields';

const progressSchema = z.object({
  /** In words that can be shown. */
  stage: z.string(),
  /** Of all the work, from 0 to 1. */
  share: z.number(),
});
export type Progress = z.infer<typeof progressSchema>;

export const progressApi = {
  get: endpoint({
    method: 'get',
    path: '/progress/:id',
    summary: 'See how far a long call has got, while it runs',
    access: 'dispatcher',
    params: idParams,
    response: z.object({ progress: progressSchema.nullable() }),
  }),
};
