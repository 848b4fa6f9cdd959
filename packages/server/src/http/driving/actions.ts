// Steps that change a task's state.
import { actionApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { receiveActions } from '../../services/actions/receive';

export const actionRoutes = [
  serve(actionApi.send, ({ context, actor, body }) =>
    receiveActions(context, actor, body.actions)
  ),
];
