// Turns records and localities into numbered entries, with the terms that they are filed under.
import { commonestFirst, distinct } from '../lists';
import {
  boxText,
  centreOf,
  cornersOf,
  decodeLine,
  metresBetween,
  nearestOnLines,
  nearestTo,
} from '../plane';
import { spellingsOf } from '../text/phrases';
import { SHELF, type AddressRows, type Entry, type Term } from '../types';
import type { Locality } from './Localities';
import type { AddressRecord } from './records';
import { groupIntoStreets, housesOn, pointsOf } from './streets';
import type { TownFinder } from './TownFinder';

type EntryDraft = Pick<Entry, 'kind' | 'names' | 'lat' | 'lng'> &
  Partial<Entry>;

function termsOf({ id: entryId, kind, names, lat, lng }: Entry): Term[] {
  const shelve = (shelf: number, terms: string[]) =>
    distinct(terms).map(term => ({ shelf, term, entryId, lat, lng }));
  if (kind === 'postcode') return shelve(SHELF.locality, names);

  const phrases = names.flatMap(spellingsOf);
  const whole = phrases.flatMap(({ full, short }) => [full, short]);
  if (kind !== 'street' && kind !== 'place') {
    // "Frankfurt" is enough for Frankfurt am Main.
    return shelve(SHELF.locality, [
      ...whole,
      ...phrases
        .map(({ words }) => words[0]?.text ?? '')
        .filter(word => word.length > 4),
    ]);
  }
  const parts = phrases.flatMap(({ core, keywords }) => [
    core,
    ...keywords.map(word => word.text).filter(word => word.length > 2),
  ]);
  return [
    ...shelve(SHELF.wholeName, whole),
    ...shelve(kind === 'street' ? SHELF.streetPart : SHELF.placePart, parts),
  ];
}

const noRows = (): AddressRows => ({
  entries: [],
  terms: [],
  houses: [],
  shapes: [],
});

export class RowMaker {
  private lastId = 0;

  constructor(private readonly towns: TownFinder) {}

  fromLocalities(localities: Locality[]): AddressRows {
    const rows = noRows();
    for (const locality of localities) {
      const inTown =
        locality.kind === 'district' || locality.kind === 'postcode';
      this.addEntry(rows, {
        ...locality,
        towns: inTown ? this.towns.townsAt(locality) : [],
      });
    }
    return rows;
  }

  fromRecords(records: AddressRecord[]): AddressRows {
    const rows = noRows();
    for (const record of records) record.town ??= this.towns.townsAt(record)[0];
    for (const street of groupIntoStreets(
      records.filter(({ kind }) => kind !== 'place')
    ))
      this.addStreet(rows, street);
    for (const { kind, town, postcode, ...place } of records) {
      if (kind !== 'place') continue;
      const towns = distinct([town, ...this.towns.townsAt(place)]);
      this.addEntry(rows, {
        ...place,
        kind,
        towns,
        postcodes: distinct([postcode]),
      });
    }
    return rows;
  }

  private addStreet(rows: AddressRows, records: AddressRecord[]): void {
    const roads = records.filter(({ kind }) => kind === 'road');
    const lines = distinct(roads.map(({ line }) => line));
    const corners = cornersOf(records.flatMap(pointsOf));
    const centre = centreOf(corners);
    const { lat, lng } =
      nearestOnLines(centre, lines.map(decodeLine)) ??
      nearestTo(centre, records)!;
    // A road's own name is spelt with more care than its houses' are.
    const [name] = commonestFirst(
      (roads.length > 0 ? roads : records).map(({ names }) => names[0])
    );
    const streetId = this.addEntry(rows, {
      kind: 'street',
      names: distinct([name, ...records.flatMap(({ names }) => names)]),
      towns: distinct([
        commonestFirst(records.map(({ town }) => town))[0],
        ...this.towns.townsAt({ lat, lng }),
      ]),
      postcodes: commonestFirst(records.map(({ postcode }) => postcode)),
      reachM: metresBetween(...corners) / 2,
      lat,
      lng,
    });
    rows.shapes.push({ streetId, box: boxText(corners), lines });
    for (const house of housesOn(streetId, records)) rows.houses.push(house);
  }

  private addEntry(rows: AddressRows, draft: EntryDraft): number {
    const {
      towns = [],
      postcodes = [],
      street = null,
      number = null,
      reachM = 0,
    } = draft;
    const entry = {
      ...draft,
      id: ++this.lastId,
      towns,
      postcodes,
      street,
      number,
      reachM: Math.round(reachM),
    };
    rows.entries.push(entry);
    rows.terms.push(...termsOf(entry));
    return entry.id;
  }
}
