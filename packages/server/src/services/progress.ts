// Reporting and reading the progress of a long call.
import { DAY_MS, type Progress } from '@vanward/shared';
import { and, eq, lt, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { longCalls } from '../db/schema';

/** May be called as often as is convenient. */
export type ReportProgress = (stage: string, share: number) => void;

const SAVE_EVERY_MS = 200;

const isCall = (orgId: string, id: string) =>
  and(eq(longCalls.orgId, orgId), eq(longCalls.id, id));

export async function readProgress(db: Queryable, orgId: string, id: string) {
  const [progress] = await db
    .select({ stage: longCalls.stage, share: longCalls.share })
    .from(longCalls)
    .where(isCall(orgId, id));
  return { progress: progress ?? null };
}

/** Runs `work`, whose reports can be read under `id` until it ends. Without an id, nobody is listening. */
export async function withProgress<Result>(
  { db, clock, log }: ServerContext,
  { orgId, id }: { orgId: string; id?: string },
  work: (report: ReportProgress) => Promise<Result>
) {
  if (!id) return work(() => undefined);
  const startedAt = clock.now();
  const warn = (err: unknown) => log.warn({ err }, 'Progress was not saved');
  let unsaved: Progress | undefined;
  let saved: Promise<unknown> = Promise.resolve();

  const saving = setInterval(() => {
    if (!unsaved) return;
    const save = db
      .insert(longCalls)
      .values({ orgId, id, startedAt, ...unsaved })
      .onConflictDoUpdate({
        target: [longCalls.orgId, longCalls.id],
        set: unsaved,
      });
    unsaved = undefined;
    saved = saved.then(() => save).catch(warn);
  }, SAVE_EVERY_MS);

  try {
    return await work((stage, share) => {
      unsaved = { stage, share };
    });
  } finally {
    clearInterval(saving);
    await saved;
    const wasCutOff = lt(
      longCalls.startedAt,
      new Date(startedAt.getTime() - DAY_MS)
    );
    await db
      .delete(longCalls)
      .where(or(isCall(orgId, id), wasCutOff))
      .catch(warn);
  }
}
