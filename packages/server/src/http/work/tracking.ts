// Tracking links, and what a client does through one.
import { taskApi, trackingApi } from '@vanward/shared';
import { sendFile } from '../../middleware/sendFile';
import { serve } from '../../middleware/serve';
import { isShop } from '../../services/actor';
import {
  countTrackingLinks,
  createTrackingLink,
  revokeTrackingLinks,
} from '../../services/tracking/links';
import { leaveNote } from '../../services/tracking/note';
import { locateTrackedFile } from '../../services/tracking/proof';
import { listPoorlyRated, rateVisit } from '../../services/tracking/ratings';
import { readTracking } from '../../services/tracking/view';

export const trackingRoutes = [
  serve(trackingApi.createLink, ({ context, actor, params }) =>
    createTrackingLink(context, actor.orgId, params.id, {
      byShop: isShop(actor),
    })
  ),
  serve(trackingApi.countLinks, ({ context, actor, params }) =>
    countTrackingLinks(context, actor.orgId, params.id)
  ),
  serve(trackingApi.revokeLinks, ({ context, actor, params }) =>
    revokeTrackingLinks(context, actor.orgId, params.id)
  ),
  serve(trackingApi.read, ({ context, params, locale }) =>
    readTracking(context, params.token, locale)
  ),
  serve(trackingApi.file, async ({ context, params, response }) =>
    sendFile(
      response,
      await locateTrackedFile(context, params.token, params.storageKey)
    )
  ),
  serve(trackingApi.leaveNote, ({ context, params, body }) =>
    leaveNote(context, params.token, body.note)
  ),
  serve(trackingApi.rate, ({ context, params, body }) =>
    rateVisit(context, params.token, body)
  ),
  serve(taskApi.listPoorlyRated, async ({ context, actor }) => ({
    tasks: await listPoorlyRated(context, actor),
  })),
];
