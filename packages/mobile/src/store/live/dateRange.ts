// Compares spans of days.
import type { DateRange } from '../events';

export const covers = (outer: DateRange | null, inner: DateRange) =>
  outer !== null && outer.from <= inner.from && inner.to <= outer.to;
