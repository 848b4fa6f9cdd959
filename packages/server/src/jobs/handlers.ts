// What each background job does.
import type { ServerContext } from '../context';
import { mailQueuedCode, sweepLapsedCodes } from '../services/accounts/codes';
import { sweepIdleSessions } from '../services/accounts/sessions';
import { dispatchTask } from '../services/autoDispatch/dispatchTask';
import { sweepOrphanedFiles } from '../services/files/sweep';
import { sweepIdempotentWrites } from '../services/idempotency';
import { learn, queueLearning } from '../services/learning/learn';
import { sweepSpentBudgets } from '../services/limits';
import { sweepExpiredPoints } from '../services/locations/erase';
import { sendQueuedMail } from '../services/mail/outgoing';
import { warnLateClients } from '../services/messages/runningLate';
import { writeMessage } from '../services/messages/writeMessage';
import { purgeOrganisation } from '../services/organisationData/erase';
import { indexEarlierTasks } from '../services/search/earlierTasks';
import {
  queueStandingOrders,
  runStandingOrders,
} from '../services/standingOrders/dailyRun';
import { writeInvite } from '../services/team/inviteMail';
import { sweepOldImports } from '../services/spreadsheets/importing/history';
import { writePausedNotice } from '../services/webhooks/health';
import { sweepOldDeliveries } from '../services/webhooks/log';
import type { JobHandlers } from './queue';

const MAIL_WRITERS = {
  invite: writeInvite,
  slot: writeMessage,
  on_the_way: writeMessage,
  running_late: writeMessage,
  done: writeMessage,
  missed: writeMessage,
  webhook_paused: writePausedNotice,
};

export const jobHandlers = (context: ServerContext): JobHandlers => ({
  'mail-code': job => mailQueuedCode(context, job),
  'send-mail': job => sendQueuedMail(context, MAIL_WRITERS, job),
  'auto-dispatch': job => dispatchTask(context, job),
  'warn-late-clients': () => warnLateClients(context),
  'purge-organisation': ({ orgId }) => purgeOrganisation(context, orgId),
  'standing-orders': ({ orgId }) => runStandingOrders(context, orgId),
  'index-earlier-tasks': () => indexEarlierTasks(context),
  learn: ({ orgId }) => learn(context, orgId),
  async sweep() {
    await queueStandingOrders(context);
    await queueLearning(context);
    await sweepExpiredPoints(context);
    await sweepOrphanedFiles(context);
    await sweepIdempotentWrites(context);
    await sweepOldImports(context);
    await sweepOldDeliveries(context);
    await sweepLapsedCodes(context);
    await sweepIdleSessions(context);
    await sweepSpentBudgets(context.db);
  },
});
