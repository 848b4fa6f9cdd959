// Compares plain data by its content.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

export const isEqual = (one: unknown, other: unknown) =>
  Object.is(copyWithStructuralSharing(one, other), one);

/** The fields of `after` whose values differ from those of `before`. */
export const changedFields = <Fields extends object>(
  before: object,
  after: Fields
) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !isEqual(Reflect.get(before, name), value)
    )
  ) as Partial<Fields>;

/** For a list that is saved whole: the `typed` one, with whatever a colleague has added or removed since it was `opened`. */
export function mergeLists<Item>(
  opened: readonly Item[],
  typed: readonly Item[],
  present: readonly Item[]
) {
  const has = (list: readonly Item[], item: Item) =>
    list.some(other => isEqual(other, item));
  return [
    ...typed.filter(item => has(present, item) || !has(opened, item)),
    ...present.filter(item => !has(opened, item) && !has(typed, item)),
  ];
}

/** As `mergeLists`, for records that either person may also have edited or put in another order. */
export function mergeRecords<Item extends { id: string }>(
  opened: readonly Item[],
  typed: readonly Item[],
  present: readonly Item[]
) {
  const idsOf = (list: readonly Item[]) => list.map(({ id }) => id);
  const [was, mine, theirs] = [idsOf(opened), idsOf(typed), idsOf(present)];
  const keptOrder = isEqual(mine, mergeLists(was, was, mine));
  const ids = keptOrder
    ? mergeLists(was, theirs, mine)
    : mergeLists(was, mine, theirs);
  return ids.map(id => {
    const [before, own, other] = [opened, typed, present].map(list =>
      list.find(item => item.id === id)
    );
    return { ...other, ...changedFields(before ?? {}, own ?? {}) } as Item;
  });
}
