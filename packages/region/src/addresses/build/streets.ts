// Sorts the houses and roads of one name into streets, one for each town and stretch.
import { distinct, groupBy } from '../lists';
import { centreOf, decodeLine, grid, metresBetween } from '../plane';
import { doorsOf, numberKey, numberValue } from '../text/houseNumbers';
import { nameKey } from '../text/phrases';
import type { House, LatLng } from '../types';
import type { AddressRecord } from './records';

/** Records with a whole empty cell between them are on different streets. */
const STRETCHES = grid(0.008);
/** A number mapped twice within this distance is one house, such as a shop and its building. */
const SAME_HOUSE_M = 150;

export const pointsOf = (record: AddressRecord): LatLng[] =>
  record.line ? decodeLine(record.line) : [record];

function splitAtGaps(records: AddressRecord[]): AddressRecord[][] {
  const parents = new Map<number, number>();
  const rootOf = (cell: number) => {
    let root = cell;
    while (parents.get(root) !== root) root = parents.get(root)!;
    parents.set(cell, root);
    return root;
  };
  const cellsOf = records.map(record => [
    ...new Set([record, ...pointsOf(record)].map(STRETCHES.cellOf)),
  ]);
  for (const cell of cellsOf.flat()) parents.set(cell, cell);
  const adjoining = Array.from(parents.keys(), cell =>
    STRETCHES.around(cell).filter(other => parents.has(other))
  );
  for (const cells of [...cellsOf, ...adjoining]) {
    for (const cell of cells) parents.set(rootOf(cell), rootOf(cells[0]!));
  }
  return [
    ...groupBy(records, record => rootOf(STRETCHES.cellOf(record))).values(),
  ];
}

export function groupIntoStreets(records: AddressRecord[]): AddressRecord[][] {
  const groups = groupBy(
    records,
    ({ names, town }) => `${nameKey(names[0]!)} ${town ? nameKey(town) : ''}`
  );
  return [...groups.values()].flatMap(splitAtGaps);
}

export function housesOn(streetId: number, records: AddressRecord[]): House[] {
  const mapped = records.flatMap(({ number, lat, lng, postcode = null }) =>
    number
      ? [{ streetId, number, value: numberValue(number), lat, lng, postcode }]
      : []
  );
  const ownNumbers = new Set(mapped.map(({ number }) => numberKey(number)));
  const implied = mapped.flatMap(house =>
    distinct(/\W/.test(house.number) ? doorsOf(house.number) : [])
      .filter(number => !ownNumbers.has(numberKey(number)))
      .map(number => ({ ...house, number, value: numberValue(number) }))
  );

  return [
    ...groupBy([...mapped, ...implied], ({ number }) =>
      numberKey(number)
    ).values(),
  ].flatMap(twins => {
    const centre = centreOf(twins);
    const kept: House[] = [];
    for (const house of twins.sort(
      (a, b) => metresBetween(centre, a) - metresBetween(centre, b)
    )) {
      const same = kept.find(
        other => metresBetween(other, house) < SAME_HOUSE_M
      );
      if (same) same.postcode ??= house.postcode;
      else kept.push(house);
    }
    return kept;
  });
}
