// What became of the mails to a task's client.
import { mailApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { listTaskMails } from '../../services/mail/outgoing';

export const mailRoutes = [
  serve(mailApi.listForTask, async ({ context, actor, params }) => ({
    mails: await listTaskMails(context.db, actor.orgId, params.id),
  })),
];
