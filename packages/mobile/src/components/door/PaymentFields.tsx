// How much was collected, and how. It starts as the amount due, in cash.
import {
  formatMoney,
  PAYMENT_METHODS,
  paymentLabels,
  t,
} from '@vanward/shared';
import { StyleSheet } from 'react-native';
import {
  amountOf,
  type DraftProps,
  type OutcomeDraft,
} from '../../helpers/outcomeDraft';
import { amountHint, writeTypedMoney } from '../../helpers/typedMoney';
import { useOrganisation } from '../../hooks/useMembership';
import { space } from '../../theme/tokens';
import { FieldFrame } from '../forms';
import { AppText, PillGroup, TextBox, type Option } from '../ui';

const methodOptions = (): Option<OutcomeDraft['method']>[] => [
  ...PAYMENT_METHODS.map(value => ({ value, label: paymentLabels()[value] })),
  { value: 'unpaid', label: t('Not paid') },
];

function describeGap(due: number, amount: number, currency: string) {
  const gap = formatMoney(Math.abs(due - amount), currency);
  return amount < due
    ? t('That is {amount} less than is due.', { amount: gap })
    : t(
        'That is {amount} more than is due. Leave out any change that you gave.',
        { amount: gap }
      );
}

export default function PaymentFields({ task, draft, onChange }: DraftProps) {
  const { currency } = useOrganisation();
  const { amountDue } = task;
  const amount = amountOf(task, draft, currency);
  const invalid = Number.isNaN(amount);
  const differs = !!amountDue && amount !== null && amount !== amountDue;

  return (
    <>
      <FieldFrame label={t('Paid with')}>
        <PillGroup
          label={t('Paid with')}
          options={methodOptions()}
          value={draft.method}
          onChange={method => onChange({ method })}
        />
      </FieldFrame>
      {draft.method !== 'unpaid' && (
        <FieldFrame
          label={t('Amount collected')}
          hint={differs ? describeGap(amountDue, amount, currency) : undefined}
          error={invalid ? amountHint(currency) : undefined}
        >
          <TextBox
            label={t('Amount collected')}
            inputMode="decimal"
            selectTextOnFocus
            invalid={invalid}
            value={
              draft.amount ??
              (amountDue ? writeTypedMoney(amountDue, currency) : '')
            }
            onChangeText={typed => onChange({ amount: typed })}
            trailing={
              <AppText tone="neutral" style={styles.unit}>
                {currency}
              </AppText>
            }
          />
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: space.l } });
