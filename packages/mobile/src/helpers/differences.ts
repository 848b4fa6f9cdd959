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
