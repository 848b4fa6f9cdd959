// The mail that gives a client a tracking link when their driver sets off.
import { eq } from 'drizzle-orm';
import { trackingLinks } from '../../db/schema';
import type { MailWriter } from '../mail/outgoing';
import { readOrganisation } from '../rows/organisationRows';
import { loadTask } from '../rows/taskRows';
import { hashSecret } from '../secrets';
import { createTrackingLink } from './links';

/** A Start that arrives late from an offline phone, its task long done, mails nobody. */
export const writeOnTheWay: MailWriter = async (context, { orgId, taskId }) => {
  const { db } = context;
  const task = await loadTask(db, orgId, taskId!);
  if (task.state !== 'en_route') return null;
  const { name } = await readOrganisation(db, orgId);
  const { token, url } = await createTrackingLink(context, orgId, task.id);
  return {
    subject: `${name} is on the way`,
    paragraphs: [`A driver from ${name} has set off for ${task.address}.`],
    action: { label: 'See when they arrive', url },
    footnote: 'The link stops working two days after the visit.',
    discard: () =>
      db
        .delete(trackingLinks)
        .where(eq(trackingLinks.tokenHash, hashSecret(token))),
  };
};
