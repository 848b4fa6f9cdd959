// Tracking links.
import { trackingApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { isShop } from '../../services/actor';
import {
  countTrackingLinks,
  createTrackingLink,
  revokeTrackingLinks,
} from '../../services/tracking/links';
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
  serve(trackingApi.read, ({ context, params }) =>
    readTracking(context, params.token)
  ),
];
