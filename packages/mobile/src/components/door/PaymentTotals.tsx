// A tile for each way of paying that was used.
import type { Payment } from '@vanward/shared';
import { totalsByMethod } from '../../helpers/payments';
import { useOrganisation } from '../../hooks/useMembership';
import { StatRow, StatTile } from '../ui';

interface PaymentTotalsProps {
  payments: Payment[];
}

export default function PaymentTotals({ payments }: PaymentTotalsProps) {
  const totals = totalsByMethod(payments, useOrganisation().currency);
  // Two to a row leave room for large amounts on a phone.
  return [totals.slice(0, 2), totals.slice(2)].map(
    pair =>
      pair[0] && (
        <StatRow key={pair[0].label}>
          {pair.map(total => (
            <StatTile key={total.label} {...total} />
          ))}
        </StatRow>
      )
  );
}
