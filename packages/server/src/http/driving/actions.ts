// Steps that change a task's state, and reloads.
import { actionApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { receiveActions } from '../../services/actions/receive';
import { confirmReload } from '../../services/actions/reloads';

export const actionRoutes = [
  serve(actionApi.send, ({ context, actor, body }) =>
    receiveActions(context, actor, body.actions)
  ),
  serve(actionApi.confirmReload, ({ context, actor, body }) =>
    confirmReload(context, actor, body)
  ),
];
