// The held poll.
import { changesApi } from '@vanward/shared';
import { admitCaller } from '../../middleware/access';
import { serve } from '../../middleware/serve';
import type { Actor } from '../../services/actor';
import { pollChanges } from '../../services/live/poll';

export const changeRoutes = [
  serve(changesApi.poll, ({ context, actor, query, request, response }) =>
    pollChanges(context, actor, query, {
      readmit: async () =>
        (await admitCaller(context, request, 'member')).actor as Actor,
      hasHungUp: () => response.closed,
      onHangUp: listener => response.once('close', listener),
    })
  ),
];
