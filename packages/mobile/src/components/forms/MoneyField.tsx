// A form's field for money. It holds minor units, null when empty, and NaN for what is no amount.
import type { FieldValues } from 'react-hook-form';
import { readTypedMoney, writeTypedMoney } from '../../helpers/typedMoney';
import NumberField from './NumberField';
import type { FieldProps } from './useField';

interface MoneyFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  currency: string;
}

export default function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...field
}: MoneyFieldProps<Values, Output>) {
  return (
    <NumberField
      {...field}
      inputMode="decimal"
      unit={currency}
      notation={{
        read: typed => readTypedMoney(typed, currency),
        write: minor => writeTypedMoney(minor, currency),
      }}
    />
  );
}
