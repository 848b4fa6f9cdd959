// Sums of what was collected.
import {
  formatMoney,
  paymentLabels,
  PAYMENT_METHODS,
  type Payment,
} from '@vanward/shared';

export const formatTotal = (
  payments: Pick<Payment, 'amount'>[],
  currency: string
) =>
  formatMoney(
    payments.reduce((sum, { amount }) => sum + amount, 0),
    currency
  );

/** Only the ways of paying that were used. */
export const totalsByMethod = (payments: Payment[], currency: string) =>
  PAYMENT_METHODS.flatMap(method => {
    const made = payments.filter(payment => payment.method === method);
    return made.length > 0
      ? { label: paymentLabels()[method], value: formatTotal(made, currency) }
      : [];
  });

/** "Cash €240.00 · Card €18.50". */
export const describeTotals = (payments: Payment[], currency: string) =>
  totalsByMethod(payments, currency)
    .map(({ label, value }) => `${label} ${value}`)
    .join(' · ');
