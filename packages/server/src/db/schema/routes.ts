// Each driver's order of stops for a day.
import type { Route, RouteLeg, RouteStep } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { changeSeq, instant } from './columns';
import { memberReference, orgReference } from './organisations';

/** Each stop's times by its task's id. A drive from nowhere known has no arrival. */
export type RoutePlan = Record<
  string,
  { arrivalMs: number | null; waitS: number; driveS: number; doorS: number }
>;

/** It lacks its figures, or has set out and lacks its plan. */
export const awaitsMeasurer = (
  route: Record<'measured' | 'departedAt' | 'plan', AnyPgColumn>
) =>
  sql`(not ${route.measured} or (${route.departedAt} is not null and ${route.plan} is null))`;

/** A route that loses its last stop stays, empty, so that polls report it. */
export const routes = pgTable(
  'routes',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    driverId: memberReference().notNull(),
    date: date().notNull(),
    steps: jsonb().$type<RouteStep[]>().notNull(),
    version: integer().notNull(),
    measured: boolean().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    polyline: text().notNull(),
    legs: jsonb().$type<RouteLeg[]>().notNull(),
    returnLegs: jsonb().$type<Route['returnLegs']>().notNull().default([]),
    estimated: boolean().notNull(),
    /** Its driving times are this many times the map's. */
    pace: doublePrecision().notNull().default(1),
    optimisedAt: instant(),
    departedAt: instant(),
    /** As it stood at `departedAt`. */
    plan: jsonb().$type<RoutePlan>(),
    seq: changeSeq(),
  },
  table => [
    uniqueIndex('routes_driver_day').on(table.driverId, table.date),
    index('routes_by_day').on(table.orgId, table.date),
    index('routes_changes').on(table.orgId, table.seq),
    index('routes_unmeasured').on(table.orgId).where(awaitsMeasurer(table)),
  ]
);
