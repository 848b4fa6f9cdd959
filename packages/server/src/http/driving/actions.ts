// Steps that change a task's state, reloads, and reports of what is aboard.
import { actionApi, vanLoadApi } from '@vanward/shared';
import { serveChange } from '../../middleware/serve';
import { receiveActions } from '../../services/actions/receive';
import { confirmReload } from '../../services/actions/reloads';
import { receiveVanLoad } from '../../services/actions/vanLoads';

export const actionRoutes = [
  serveChange(actionApi.send, ({ context, actor, body }) =>
    receiveActions(context, actor, body.actions)
  ),
  serveChange(actionApi.confirmReload, ({ context, actor, body }) =>
    confirmReload(context, actor, body)
  ),
  serveChange(vanLoadApi.report, ({ context, actor, body }) =>
    receiveVanLoad(context, actor, body)
  ),
];
