// People, how they sign in, and the counters that limit requests.
import type { Locale } from '@vanward/shared';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Gets its one row with the server's first organisation, and keeps it when that is deleted. */
export const installation = pgTable('installation', {
  id: integer().primaryKey().default(1),
  firstOrganisationAt: instant().notNull(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  locale: text().$type<Locale>(),
  /** They deleted their organisation, and may create one in its place even on a closed server. */
  mayReplaceOrganisation: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Moved forward at most once a day. */
    usedAt: instant().notNull(),
  },
  table => [index('sessions_user').on(table.userId)]
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    /** Both are made as the mail is sent, so no queue ever holds them in clear. */
    codeHash: text(),
    linkHash: text().unique('sign_in_codes_link'),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_in_codes_email').on(table.email, table.id)]
);

/** Laid out as rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
