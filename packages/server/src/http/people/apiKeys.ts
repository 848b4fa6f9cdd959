// API keys, and the senders that hold them.
import { apiKeyApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { listSenders } from '../../services/shops/senders';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '../../services/team/apiKeys';

export const apiKeyRoutes = [
  serve(apiKeyApi.list, async ({ context, actor }) => ({
    keys: await listApiKeys(context, actor),
  })),
  serveChange(apiKeyApi.create, ({ context, actor, body }) =>
    createApiKey(context, actor, body)
  ),
  serveChange(apiKeyApi.revoke, ({ context, actor, params }) =>
    revokeApiKey(context, actor, params.id)
  ),
  serve(apiKeyApi.listSenders, async ({ context, actor }) => ({
    senders: await listSenders(context, actor),
  })),
];
