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
} from 'drizzle-orm/pg-core';
import { askedFor, instant } from './columns';
import { memberReference } from './organisations';
import { belongsToTask, bookingColumns, taskColumns } from './tasks';

const figure = () => bigint({ mode: 'number' });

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
        table.onTime
      )
      .where(askedFor(table.date)),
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
