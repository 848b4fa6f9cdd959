// Each driver's attempt at a task, with the booking as their phone had it.
import { VISIT_STATES, type Outcome } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { memberReference } from './organisations';
import { belongsToTask, bookingColumns, taskColumns } from './tasks';

const figure = () => bigint({ mode: 'number' });

/** An ending that counts. It is spelt out, so that a statement can use the partial index. */
export const endedAs = (
  visit: Record<'state' | 'recorded', AnyPgColumn>,
  state: 'completed' | 'failed'
) => sql`${visit.state} = '${sql.raw(state)}' and not ${visit.recorded}`;

export const visits = pgTable(
  'visits',
  {
    ...taskColumns(),
    number: integer().notNull(),
    driverId: memberReference(),
    ...bookingColumns(),
    state: text({ enum: VISIT_STATES }).notNull(),
    /** Its last step did not move the task, or has given way to one that did. */
    recorded: boolean().notNull(),
    byOffice: boolean().notNull(),
    startedAt: instant(),
    /** The arrival, or whatever else ended the drive. */
    driveEndedAt: instant(),
    arrivedAt: instant(),
    loadingAt: instant(),
    endedAt: instant(),
    endEventId: uuid(),
    signerName: text(),
    failReason: text(),
    outcome: jsonb().$type<Outcome>(),
    mistakeReason: text(),
    driveSeconds: figure(),
    loadSeconds: figure(),
    /** Its time at the door without any wait, if its taps can be believed. Times are learnt from it. */
    doorSeconds: integer(),
    /** Outlives the points that it came from. */
    distanceM: figure(),
    onTime: boolean(),
    /** These three are as they stood when the van set out. */
    plannedArrivalAt: instant(),
    plannedDriveSeconds: integer(),
    plannedDoorSeconds: integer(),
    /** From the planned arrival to the true one. */
    delaySeconds: figure(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.taskId, table.number] }),
    belongsToTask(table),
    // Carries the figures, so that a year of them is summed from the index alone.
    index('visits_by_day')
      .on(
        table.orgId,
        table.date,
        table.driverId,
        table.state,
        table.recorded,
        table.driveSeconds,
        table.loadSeconds,
        table.distanceM,
        table.onTime,
        table.doorSeconds
      )
      .where(askedFor(table.date)),
    index('visits_planned')
      .on(
        table.orgId,
        table.date,
        table.driverId,
        table.delaySeconds,
        table.driveSeconds,
        table.plannedDriveSeconds,
        table.doorSeconds,
        table.plannedDoorSeconds
      )
      .where(sql`${table.delaySeconds} is not null`),
    index('visits_named')
      .on(
        table.orgId,
        table.date,
        table.driverId,
        table.driveSeconds,
        table.doorSeconds,
        table.clientId,
        table.clientName
      )
      .where(sql`${table.clientName} is not null`),
    index('visits_failed')
      .on(table.orgId, table.date)
      .where(endedAs(table, 'failed')),
    index('visits_mistaken')
      .on(table.orgId, table.date)
      .where(sql`${table.mistakeReason} is not null`),
    index('visits_by_client')
      .on(table.clientId, table.date)
      .where(askedFor(table.clientId)),
    index('visits_timed')
      .on(table.orgId, table.type, table.endedAt)
      .where(sql`${table.doorSeconds} is not null`),
    index('visits_by_driver')
      .on(table.driverId, table.driveEndedAt)
      .where(sql`${table.driverId} is not null`),
  ]
);
