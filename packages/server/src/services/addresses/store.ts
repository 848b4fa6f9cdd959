// The address index in PostgreSQL, as a search reads it.
// Questions asked in the same tick, by one search or a hundred, go in one statement.
import {
  typoHashes,
  withinOneTypo,
  type AddressStore,
  type Entry,
  type House,
  type NumberProbe,
  type Probe,
} from '@vanward/region';
import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database';
import {
  addressEntries,
  addressHouses,
  addressShapes,
  addressSpellings,
  addressTerms,
} from '../../db/schema';

/** One or two letters begin too many terms to measure the distance to each. */
const MAX_PREFIX_TERMS = 2_000;
const NEIGHBOURS = 4;
const ANSWERS_KEPT = 50_000;

export const ENTRY_JSON = sql`json_build_object('id', id, 'kind', kind, 'names', names, 'towns', towns,
  'postcodes', postcodes, 'street', street, 'number', number, 'lat', lat, 'lng', lng, 'reachM', reach_m)`;
export const HOUSE_JSON = sql`json_build_object('streetId', street_id, 'value', value, 'number', number,
  'postcode', postcode, 'lat', lat, 'lng', lng)`;

/** Orders rows by their distance from a point. */
export const remoteness = (lat: SQL, lng: SQL) =>
  sql`point(0, 0) <-> point(lat - ${lat}, (lng - ${lng}) * cosd(${lat}))`;

interface Question<Key> {
  /** The columns of `asked`, with their types. */
  columns: string;
  toRow: (key: Key) => Record<string, unknown>;
  /** Selects one column for one row of `asked`. */
  answers: SQL;
}

function asker<Key, Answer>(
  db: Queryable,
  { columns, toRow, answers }: Question<Key>
) {
  const loader = new DataLoader<string, Answer[]>(
    async rows => {
      // The limit tells the planner how few rows there are.
      const result = await db.execute<{ found: Answer[] }>(sql`
        select to_json(array(${answers})) as found
        from (select * from json_to_recordset(${`[${rows.join()}]`}) as given(${sql.raw(columns)}) limit ${rows.length}) asked`);
      return result.rows.map(({ found }) => found);
    },
    {
      cacheMap: new LRUCache<string, Promise<Answer[]>>({
        maxSize: ANSWERS_KEPT,
        sizeCalculation: () => 1,
      }),
    }
  );
  return async (keys: Key[]) => {
    const rows = new Set(keys.map(key => JSON.stringify(toRow(key))));
    return (await Promise.all(Array.from(rows, row => loader.load(row)))).flat(
      1
    ) as Answer[];
  };
}

function termQuestion(areaId: number, matching: SQL): Question<Probe> {
  return {
    columns: 'shelf smallint, term text, lat float8, lng float8, most integer',
    toRow: ({ shelf, term, near, limit }) => ({
      shelf,
      term,
      lat: near.lat,
      lng: near.lng,
      most: limit,
    }),
    answers: sql`
      select entry_id from (
        select entry_id, lat, lng from ${addressTerms} where area_id = ${areaId} and shelf = asked.shelf and ${matching}
      ) filed
      order by ${remoteness(sql`asked.lat`, sql`asked.lng`)} limit asked.most`,
  };
}

const numberQuestion = (answers: SQL): Question<NumberProbe> => ({
  columns: 'street integer, value integer',
  toRow: ({ streetId, value }) => ({ street: streetId, value }),
  answers,
});

const idQuestion = (answers: SQL): Question<number> => ({
  columns: 'id integer',
  toRow: id => ({ id }),
  answers,
});

/** Remembers its answers, so open one for each request. */
export function openStore(db: Queryable, areaId: number): AddressStore {
  const filedUnder = asker<Probe, number>(
    db,
    termQuestion(areaId, sql`term = asked.term`)
  );
  const startingWith = asker<Probe, number>(
    db,
    termQuestion(
      areaId,
      sql`term ~>=~ asked.term and term ~<~ (asked.term || ${'\u{10ffff}'}) order by term using ~<~ limit ${MAX_PREFIX_TERMS}`
    )
  );
  const entries = asker<number, Entry>(
    db,
    idQuestion(
      sql`select ${ENTRY_JSON} from ${addressEntries} where area_id = ${areaId} and id = asked.id`
    )
  );
  const sharingHash = asker<string, { typed: string; term: string }>(db, {
    columns: 'typed text, hashes integer[]',
    toRow: typed => ({ typed, hashes: typoHashes(typed) }),
    answers: sql`select json_build_object('typed', asked.typed, 'term', term) from ${addressSpellings}
      where area_id = ${areaId} and hashes && asked.hashes`,
  });
  const onStreet = sql`select ${HOUSE_JSON} from ${addressHouses} where area_id = ${areaId} and street_id = asked.street`;

  return {
    async entries(probes) {
      const ids = await Promise.all([
        filedUnder(probes.filter(({ prefix }) => !prefix)),
        startingWith(probes.filter(({ prefix }) => prefix)),
      ]);
      return entries([...new Set(ids.flat())]);
    },
    similarTerms: async terms =>
      (await sharingHash(terms)).filter(({ typed, term }) =>
        withinOneTypo(typed, term)
      ),
    houses: asker<NumberProbe, House>(
      db,
      numberQuestion(sql`${onStreet} and value = asked.value`)
    ),
    housesAround: asker<NumberProbe, House>(
      db,
      numberQuestion(sql`(${onStreet} and value <= asked.value order by value desc limit ${NEIGHBOURS})
        union all (${onStreet} and value > asked.value order by value limit ${NEIGHBOURS})`)
    ),
    lines: asker<number, string>(
      db,
      idQuestion(
        sql`select unnest(lines) from ${addressShapes} where area_id = ${areaId} and street_id = asked.id`
      )
    ),
  };
}
