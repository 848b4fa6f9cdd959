// The progress of long calls.
import { progressApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { readProgress } from '../../services/progress';

export const progressRoutes = [
  serve(progressApi.get, ({ context, actor, params }) =>
    readProgress(context.db, actor.orgId, params.id)
  ),
];
