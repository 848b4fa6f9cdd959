// The address index of each map area, and the pins that organisations have corrected.
import type { EntryKind } from '@vanward/region';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orgReference } from './organisations';

/** Not a foreign key: checking one for every row would double the time that an import takes. */
const areaId = () => integer().notNull();
const degrees = () => doublePrecision().notNull();
const textList = () => text().array().notNull();

export const addressProfiles = pgTable('address_profiles', {
  areaId: areaId().primaryKey(),
  postcodeStems: textList(),
  states: textList(),
});

export const addressEntries = pgTable(
  'address_entries',
  {
    areaId: areaId(),
    id: integer().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    names: textList(),
    towns: textList(),
    postcodes: textList(),
    street: text(),
    number: text(),
    lat: degrees(),
    lng: degrees(),
    reachM: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.areaId, table.id] })]
);

export const addressTerms = pgTable(
  'address_terms',
  {
    areaId: areaId(),
    entryId: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    shelf: smallint().notNull(),
    term: text().notNull(),
  },
  // Holds every column, so that a search never reads the table itself.
  table => [
    index('address_terms_lookup').on(
      table.areaId,
      table.shelf,
      table.term.op('text_pattern_ops'),
      table.entryId,
      table.lat,
      table.lng
    ),
  ]
);

/** Each distinct term, with the hashes by which its misspellings find it. */
export const addressSpellings = pgTable(
  'address_spellings',
  {
    areaId: areaId(),
    term: text().notNull(),
    hashes: integer().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.term, table.areaId] }),
    index('address_spellings_hashes').using('gin', table.hashes),
  ]
);

export const addressHouses = pgTable(
  'address_houses',
  {
    lat: degrees(),
    lng: degrees(),
    areaId: areaId(),
    streetId: integer().notNull(),
    value: integer().notNull(),
    number: text().notNull(),
    postcode: text(),
  },
  table => [
    index('address_houses_number').on(
      table.areaId,
      table.streetId,
      table.value
    ),
  ]
);

export const addressShapes = pgTable(
  'address_shapes',
  {
    areaId: areaId(),
    streetId: integer().notNull(),
    box: text().notNull(),
    lines: textList(),
  },
  table => [
    primaryKey({ columns: [table.streetId, table.areaId] }),
    index('address_shapes_box').using('gist', sql`(${table.box}::box)`),
  ]
);

export const rememberedPins = pgTable(
  'remembered_pins',
  {
    orgId: orgReference(),
    /** A hash of the address's words, whatever their order and spelling. */
    key: text().notNull(),
    /** The same for the map's own answer, which this pin replaces. */
    correctsKey: text(),
    /** The start of the address, folded, to be found while it is typed. */
    opening: text().notNull(),
    address: text().notNull(),
    lat: degrees(),
    lng: degrees(),
    savedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.key] }),
    index('remembered_pins_corrects').on(table.orgId, table.correctsKey),
    index('remembered_pins_opening').on(
      table.orgId,
      table.opening.op('text_pattern_ops')
    ),
  ]
);
