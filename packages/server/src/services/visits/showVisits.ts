// A task's visits as the API shows them, each with its own proof and path.
import {
  distanceDrivenM,
  toMillis,
  type Proof,
  type Visit,
} from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { loadFixes } from '../rows/trailRows';
import type { VisitRow } from '../rows/visitRows';

/** A signature names its Complete. A photo belongs to its driver's visit at that time, or else to their last. */
export function visitOf(proof: Proof, visits: VisitRow[]) {
  const own = visits.filter(visit => visit.driverId === proof.uploadedBy);
  const named = own.find(
    visit => visit.endEventId && visit.endEventId === proof.actionId
  );
  if (named || proof.kind === 'signature') return named;
  const driven = own.filter(visit => visit.startedAt || !visit.byOffice);
  const takenMs = toMillis(proof.takenAt);
  return (
    driven.find(({ endedAt }) => endedAt && takenMs <= endedAt.getTime()) ??
    own.at(-1)
  );
}

function loadDrive(db: Queryable, visit: VisitRow, now: Date) {
  const { driverId, startedAt, state, driveEndedAt } = visit;
  const until = state === 'en_route' ? now : driveEndedAt;
  return driverId && startedAt && until
    ? loadFixes(db, driverId, startedAt.getTime(), until.getTime())
    : [];
}

interface Surroundings {
  proofs: Proof[];
  names: Map<string | null, string>;
  now: Date;
}

/** Gives each visit with the points of its drive. One that is en route has its distance so far. */
export const showVisits = (
  db: Queryable,
  rows: VisitRow[],
  { proofs, names, now }: Surroundings
) =>
  Promise.all(
    rows.map(async row => {
      const {
        orgId,
        taskId,
        driveEndedAt,
        loadingAt,
        doorSeconds,
        plannedArrivalAt,
        plannedDriveSeconds,
        plannedDoorSeconds,
        delaySeconds,
        ...shown
      } = row;
      const fixes = await loadDrive(db, row, now);
      const visit: Visit = {
        ...shown,
        driverName: names.get(row.driverId) ?? null,
        windowStart: row.windowStart?.toISOString() ?? null,
        windowEnd: row.windowEnd?.toISOString() ?? null,
        secondWindowStart: row.secondWindowStart?.toISOString() ?? null,
        secondWindowEnd: row.secondWindowEnd?.toISOString() ?? null,
        startedAt: row.startedAt?.toISOString() ?? null,
        arrivedAt: row.arrivedAt?.toISOString() ?? null,
        endedAt: row.endedAt?.toISOString() ?? null,
        distanceM:
          row.state === 'en_route' ? distanceDrivenM(fixes) : row.distanceM,
        proofIds: proofs
          .filter(proof => visitOf(proof, rows) === row)
          .map(proof => proof.id),
      };
      return { visit, fixes };
    })
  );
