// The address index in PostgreSQL, as a search reads it.
// Questions asked in the same tick, by one search or a hundred, go in one statement.
import {
  typoHashes,
  withinOneTypo,
  type AddressStore,
  type Entry,
  type House,
  type Probe,
} from '@vanward/region';
import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import {
  addressEntries,
  addressHouses,
  addressShapes,
  addressSpellings,
  addressTerms,
} from '../../db/schema';

/** One or two letters begin too many terms to measure the distance to each. */
const MAX_PREFIX_TERMS = sql`2000`;
const NEIGHBOURS = sql`4`;

export const ENTRY_JSON = sql`json_build_object('id', id, 'kind', kind, 'names', names, 'towns', towns,
  'postcodes', postcodes, 'street', street, 'number', number, 'lat', lat, 'lng', lng, 'reachM', reach_m)`;
export const HOUSE_JSON = sql`json_build_object('streetId', street_id, 'value', value, 'number', number,
  'postcode', postcode, 'lat', lat, 'lng', lng)`;

/** Orders rows by their distance from a point. */
export const remoteness = (lat: SQL, lng: SQL) =>
  sql`point(0, 0) <-> point(lat - ${lat}, (lng - ${lng}) * cos(radians(${lat})))`;

const IN_AREA = sql`area_id = ${sql.placeholder('areaId')}`;

/** `answers` selects one column for one row of `asked`, which has the given columns. */
function question<Answer>(name: string, columns: SQL, answers: SQL) {
  // The limit tells the planner how few rows there are.
  const asked = sql`(select * from json_to_recordset(${sql.placeholder('rows')}) as given(${columns})
    limit ${sql.placeholder('count')}) asked`;
  const statement = prepared(db =>
    db
      .select({ found: sql<Answer[]>`to_json(array(${answers}))` })
      .from(asked)
      .prepare(`address_${name}`)
  );
  return (db: Queryable, areaId: number) => {
    const loader = new DataLoader<string, { found: Answer[] }>(rows =>
      statement(db).execute({
        areaId,
        rows: `[${rows.join()}]`,
        count: rows.length,
      })
    );
    return async (rows: object[]) => {
      const distinct = new Set(rows.map(row => JSON.stringify(row)));
      const results = await Promise.all(
        Array.from(distinct, row => loader.load(row))
      );
      return results.flatMap(({ found }) => found);
    };
  };
}

const termQuestion = (name: string, matching: SQL) =>
  question<number>(
    name,
    sql`shelf smallint, term text, lat float8, lng float8, most integer`,
    sql`select entry_id from (
        select entry_id, lat, lng from ${addressTerms} where ${IN_AREA} and shelf = asked.shelf and ${matching}
      ) filed
      order by ${remoteness(sql`asked.lat`, sql`asked.lng`)} limit asked.most`
  );

const filedUnder = termQuestion('term', sql`term = asked.term`);
const startingWith = termQuestion(
  'prefix',
  sql`term ~>=~ asked.term and term ~<~ (asked.term || ${'\u{10ffff}'})
    order by term using ~<~ limit ${MAX_PREFIX_TERMS}`
);

// Asking for the area too would tempt the planner away from the index of hashes.
const sharingHash = question<{ typed: string; term: string }>(
  'spellings',
  sql`typed text, hashes integer[]`,
  sql`select json_build_object('typed', asked.typed, 'term', term) from ${addressSpellings} where hashes && asked.hashes`
);

const entryById = question<Entry>(
  'entry',
  sql`id integer`,
  sql`select ${ENTRY_JSON} from ${addressEntries} where ${IN_AREA} and id = asked.id`
);
const linesOfStreet = question<string>(
  'lines',
  sql`id integer`,
  sql`select unnest(lines) from ${addressShapes} where ${IN_AREA} and street_id = asked.id`
);

const STREET_AND_NUMBER = sql`"streetId" integer, value integer`;
const ON_STREET = sql`select ${HOUSE_JSON} from ${addressHouses} where ${IN_AREA} and street_id = asked."streetId"`;

const housesNumbered = question<House>(
  'houses',
  STREET_AND_NUMBER,
  sql`${ON_STREET} and value = asked.value`
);
const housesAround = question<House>(
  'neighbours',
  STREET_AND_NUMBER,
  sql`(${ON_STREET} and value <= asked.value order by value desc limit ${NEIGHBOURS})
    union all (${ON_STREET} and value > asked.value order by value limit ${NEIGHBOURS})`
);

const toTermRow = ({ shelf, term, near, limit }: Probe) => ({
  shelf,
  term,
  lat: near.lat,
  lng: near.lng,
  most: limit,
});

/** Remembers its answers, so keep it only for one request. */
export function openStore(db: Queryable, areaId: number): AddressStore {
  const whole = filedUnder(db, areaId);
  const begun = startingWith(db, areaId);
  const similar = sharingHash(db, areaId);
  const entries = entryById(db, areaId);
  const lines = linesOfStreet(db, areaId);
  return {
    async entries(probes) {
      const ids = await Promise.all([
        whole(probes.filter(({ prefix }) => !prefix).map(toTermRow)),
        begun(probes.filter(({ prefix }) => prefix).map(toTermRow)),
      ]);
      return entries(Array.from(new Set(ids.flat()), id => ({ id })));
    },
    async similarTerms(terms) {
      const found = await similar(
        terms.map(typed => ({ typed, hashes: typoHashes(typed) }))
      );
      return found.filter(({ typed, term }) => withinOneTypo(typed, term));
    },
    houses: housesNumbered(db, areaId),
    housesAround: housesAround(db, areaId),
    lines: streetIds => lines(streetIds.map(id => ({ id }))),
  };
}
