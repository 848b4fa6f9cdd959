// Column types that many tables use.
import { bigint, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The organisation's change counter when the row last changed. Polls select by it. */
export const changeSeq = () => bigint({ mode: 'number' }).notNull();
