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
