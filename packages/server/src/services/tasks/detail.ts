// One task with its history, visits, files and figures.
import {
  sumFigures,
  type HistoryEntry,
  type TaskDetail,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { inSnapshot } from '../../db/snapshot';
import { isShop, type Actor } from '../actor';
import { notFound } from '../errors';
import { isTransition, loadHistories, type EventRow } from '../rows/eventRows';
import { listDocuments, listProofs } from '../rows/fileRows';
import { loadMemberNames } from '../rows/memberRows';
import { loadRating } from '../rows/ratingRows';
import { loadTask, mayRead, showTasks } from '../rows/taskRows';
import { encodePaths } from '../rows/trailRows';
import { loadVisits } from '../rows/visitRows';
import { showVisits } from '../visits/showVisits';
import { missedClientEdits } from './formerDetails';
import { loadOtherHalf } from './linkedTasks';

const showEvent = (
  event: EventRow,
  memberName: string,
  located: boolean
): Omit<HistoryEntry, 'created' | 'changes' | 'via'> => ({
  id: event.id,
  taskId: event.taskId,
  memberId: event.memberId,
  memberName,
  fromState: event.fromState,
  toState: event.toState,
  at: event.at.toISOString(),
  receivedAt: event.receivedAt.toISOString(),
  recorded: event.recorded,
  reason: event.reason,
  signerName: event.signerName,
  lat: located ? event.lat : null,
  lng: located ? event.lng : null,
  metresFromPin: located ? event.metresFromPin : null,
});

export const readTaskDetail = (
  context: ServerContext,
  actor: Actor,
  id: string
) =>
  inSnapshot(context.db, async (db): Promise<TaskDetail> => {
    const { orgId, role } = actor;
    const now = context.clock.now();
    const row = await loadTask(db, orgId, id);
    if (!mayRead(actor, row, now)) throw notFound('task');
    const half = await loadOtherHalf(db, row);
    const rows = half && mayRead(actor, half, now) ? [row, half] : [row];
    const [
      [task, otherHalf = null],
      histories,
      visitRows,
      documents,
      proofs,
      names,
    ] = await Promise.all([
      showTasks(db, rows),
      loadHistories(db, orgId, [id]),
      loadVisits(db, orgId, [id]),
      listDocuments(db, orgId, [id]),
      listProofs(db, orgId, [id]),
      // A shop's proof is printed from this, and names no member and no position.
      isShop(actor) ? new Map<string, string>() : loadMemberNames(db, orgId),
    ]);
    const history = histories.get(id) ?? [];
    const visits = await showVisits(db, visitRows.get(id) ?? [], {
      proofs,
      names,
      now,
    });

    // A driver sees neither where other drivers were, nor what the task used to say.
    const mayFollow = (memberId: string | null) =>
      role !== 'driver' || memberId === actor.memberId;
    const followed = visits.filter(({ visit }) => mayFollow(visit.driverId));
    const show = (event: EventRow) =>
      showEvent(
        event,
        names.get(event.memberId) ?? '',
        mayFollow(event.memberId) && !isShop(actor)
      );
    return {
      ...task!,
      otherHalf,
      ...(role !== 'driver' &&
        !isShop(actor) && {
          clientEdits: await missedClientEdits(db, orgId, rows),
        }),
      events: history.filter(isTransition).map(show),
      history: (role === 'driver' ? [] : history).map(event => ({
        ...show(event),
        created: event.created,
        changes: event.changes,
        via: event.via,
      })),
      visits: followed.map(({ visit }) => visit),
      documents,
      proofs,
      rating: role === 'driver' ? null : await loadRating(db, row),
      metrics: { taskId: id, ...sumFigures(visits.map(({ visit }) => visit)) },
      paths: encodePaths(followed.map(({ fixes }) => fixes)),
    };
  });
