// What the driver's and the dispatcher's polls have in common.
import type { Changes } from '@vanward/shared';
import { between, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export type ChangeSet = Omit<Changes, 'cursor' | 'serverTime' | 'positions'>;

export const NO_CHANGES: ChangeSet = {
  full: false,
  tasks: [],
  removedTaskIds: [],
  routes: [],
  members: [],
  organisation: null,
  documents: [],
  proofs: [],
  payments: [],
  visits: [],
};

export interface Days {
  from: string;
  to: string;
}

/** Changes, and the counter up to which they bring the caller. */
export interface ChangesUntil {
  changeSet: ChangeSet;
  seq: number;
}

export const isInDays = (date: PgColumn) =>
  between(date, sql.placeholder('from'), sql.placeholder('to'));
