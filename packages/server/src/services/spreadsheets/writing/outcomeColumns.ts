// What happened at the door, as columns of an export.
import {
  describeOutcome,
  paymentLabels,
  toMajorUnits,
  type Outcome,
} from '@vanward/shared';
import type { CsvColumns } from './csv';

type Row = { outcome: Outcome | null };
type Facts = ReturnType<typeof describeOutcome>;

export const moneyCell = (
  minor: number | null | undefined,
  currency: string
) => (minor == null ? null : toMajorUnits(minor, currency));

export function outcomeColumns(currency: string): CsvColumns<Row> {
  const described = new WeakMap<Outcome, Facts>();
  const fact =
    (name: keyof Facts) =>
    ({ outcome }: Row) => {
      if (!outcome) return null;
      if (!described.has(outcome))
        described.set(outcome, describeOutcome(outcome, currency));
      return described.get(outcome)?.[name].join('; ');
    };
  return {
    'Handed over': fact('items'),
    'Taken back': fact('takenBack'),
    'Money received': ({ outcome }) =>
      moneyCell(outcome?.amountCollected, currency),
    'Paid with': ({ outcome }) =>
      outcome?.paymentMethod && paymentLabels()[outcome.paymentMethod],
    Answers: fact('checklist'),
    Scanned: fact('scanned'),
    Skipped: fact('skipped'),
    Reported: fact('note'),
  };
}
