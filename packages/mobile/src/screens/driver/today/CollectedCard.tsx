// The money that the driver has collected on a day, which opens into each payment.
import { formatDate, t } from '@vanward/shared';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import PaymentRow from '../../../components/door/PaymentRow';
import PaymentTotals from '../../../components/door/PaymentTotals';
import { Card, FormSheet, IconTile, ListRow } from '../../../components/ui';
import { describeTotals, formatTotal } from '../../../helpers/payments';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectMyPayments } from '../../../store/door/doorSelectors';
import { useAppSelector } from '../../../store/hooks';

interface CollectedCardProps {
  date: string;
}

export default function CollectedCard({ date }: CollectedCardProps) {
  const { currency } = useOrganisation();
  const payments = useAppSelector(selectMyPayments).filter(
    payment => payment.date === date
  );
  const [open, setOpen] = useState(false);
  if (payments.length === 0) return null;

  const title = t('Collected {amount}', {
    amount: formatTotal(payments, currency),
  });
  return (
    <>
      <Card rows>
        <ListRow
          leading={<IconTile icon={Banknote} tone="success" />}
          title={title}
          detail={describeTotals(payments, currency)}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <FormSheet
          title={title}
          subtitle={formatDate(date)}
          onClose={() => setOpen(false)}
        >
          <PaymentTotals payments={payments} />
          <Card rows>
            {payments.map(payment => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Card>
        </FormSheet>
      )}
    </>
  );
}
