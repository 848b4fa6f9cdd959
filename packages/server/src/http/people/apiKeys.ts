// API keys.
import { apiKeyApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '../../services/team/apiKeys';

export const apiKeyRoutes = [
  serve(apiKeyApi.list, async ({ context, actor }) => ({
    keys: await listApiKeys(context, actor),
  })),
  serve(apiKeyApi.create, ({ context, actor, body }) =>
    createApiKey(context, actor, body.name)
  ),
  serve(apiKeyApi.revoke, ({ context, actor, params }) =>
    revokeApiKey(context, actor, params.id)
  ),
];
