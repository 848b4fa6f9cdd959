// What each background job does.
import type { ServerContext } from '../context';
import { mailCode, sweepLapsedCodes } from '../services/accounts/codes';
import { sweepIdleSessions } from '../services/accounts/sessions';
import { sweepOrphanedFiles } from '../services/files/sweep';
import { sweepIdempotentWrites } from '../services/idempotency';
import { sweepSpentBudgets } from '../services/limits';
import { sweepExpiredPoints } from '../services/locations/erase';
import { mailInvite } from '../services/team/invites';
import { mailTrackingLink } from '../services/tracking/links';
import type { JobHandlers } from './queue';

export const jobHandlers = (context: ServerContext): JobHandlers => ({
  'mail-code': ({ codeId }) => mailCode(context, codeId),
  'mail-invite': ({ inviteId }) => mailInvite(context, inviteId),
  'mail-tracking-link': ({ orgId, taskId }) =>
    mailTrackingLink(context, orgId, taskId),
  async sweep() {
    await sweepExpiredPoints(context);
    await sweepOrphanedFiles(context);
    await sweepIdempotentWrites(context);
    await sweepLapsedCodes(context);
    await sweepIdleSessions(context);
    await sweepSpentBudgets(context.db);
  },
});
