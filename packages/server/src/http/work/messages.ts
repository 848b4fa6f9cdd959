// Telling clients, and their way to opt out.
import { messageApi, slotApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { readSubscription, setOptedOut } from '../../services/mail/optOuts';
import { readAllowance } from '../../services/messages/allowance';
import { previewSlots, tellClients } from '../../services/messages/tellClients';

export const messageRoutes = [
  serve(slotApi.preview, ({ context, actor, query }) =>
    previewSlots(context, actor.orgId, query)
  ),
  serve(slotApi.tell, ({ context, actor, body }) =>
    tellClients(context, actor, body)
  ),
  serve(messageApi.allowance, ({ context, actor }) =>
    readAllowance(context, actor.orgId)
  ),
  serve(messageApi.subscription, ({ context, params }) =>
    readSubscription(context.db, params.token)
  ),
  // Mail scanners follow every link, so only a POST opts anyone out.
  serve(messageApi.optOutPage, ({ context, params, response }) =>
    response.redirect(
      303,
      `${context.settings.PUBLIC_URL}/opt-out/${encodeURIComponent(params.token)}`
    )
  ),
  serve(messageApi.optOut, ({ context, params }) =>
    setOptedOut(context, params.token, true)
  ),
  serve(messageApi.optIn, ({ context, params }) =>
    setOptedOut(context, params.token, false)
  ),
];
