// The client list.
import { clientApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import {
  listClientVisits,
  readClientDetail,
} from '../../services/clients/clientDetail';
import { saveTaskAsClient } from '../../services/clients/fromTask';
import {
  listClients,
  suggestClients,
} from '../../services/clients/listClients';
import { mergeClients } from '../../services/clients/mergeClients';
import { createClient, updateClient } from '../../services/clients/saveClients';
import { eraseClient } from '../../services/erasure/eraseClient';

export const clientRoutes = [
  serve(clientApi.list, ({ context, actor, query }) =>
    listClients(context, actor, query)
  ),
  serve(clientApi.suggest, async ({ context, actor, query }) => ({
    clients: await suggestClients(context.db, actor.orgId, query.q),
  })),
  serveChange(clientApi.create, ({ context, actor, body }) =>
    createClient(context, actor, body)
  ),
  serveChange(clientApi.saveFromTask, ({ context, actor, params }) =>
    saveTaskAsClient(context, actor, params.id)
  ),
  serve(clientApi.get, ({ context, actor, params }) =>
    readClientDetail(context, actor, params.id)
  ),
  serve(clientApi.visits, ({ context, actor, params, query }) =>
    listClientVisits(context.db, actor.orgId, params.id, query.page)
  ),
  serveChange(clientApi.update, ({ context, actor, params, body }) =>
    updateClient(context, actor, params.id, body)
  ),
  serveChange(clientApi.merge, ({ context, actor, params, body }) =>
    mergeClients(context, actor, params.id, body.duplicateId)
  ),
  serve(clientApi.erase, ({ context, actor, params }) =>
    eraseClient(context, actor, params.id)
  ),
];
