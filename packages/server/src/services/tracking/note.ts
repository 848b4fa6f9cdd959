// The note that a client leaves for their driver.
import { isOpen, t } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { members } from '../../db/schema';
import { conflict } from '../errors';
import { selectMembers } from '../rows/memberRows';
import { saveTasks } from '../tasks/saveTasks';
import { changeAsClient } from './openLink';

/** The task's version stays as it is, so that the note makes no open editor, plan or Undo stale. */
export const leaveNote = (
  context: ServerContext,
  token: string,
  note: string
) =>
  changeAsClient(context, token, async (change, before) => {
    const { tx, orgId, now } = change;
    if (!isOpen(before.state))
      throw conflict('not_open', () =>
        t('This visit is over, so the driver would not see a note')
      );
    // The record needs a member, in whose name the client acts.
    const [admin] = await selectMembers(
      tx,
      and(eq(members.orgId, orgId), eq(members.role, 'admin'))
    );
    const after = { ...before, clientNote: note || null, updatedAt: now };
    await saveTasks(change, admin!.id, [{ before, after }]);
  });
