// One payment, which leads to its task.
import { formatMoney, paymentLabels, t, type Payment } from '@vanward/shared';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOrganisation } from '../../hooks/useMembership';
import { AppText, ListRow } from '../ui';

interface PaymentRowProps {
  payment: Payment;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function PaymentRow({
  payment: { title, method, amount, mistake },
  ...row
}: PaymentRowProps) {
  const { currency } = useOrganisation();
  return (
    <ListRow
      {...row}
      title={title}
      detail={
        mistake
          ? `${paymentLabels()[method]} · ${t('Completed by mistake')}`
          : paymentLabels()[method]
      }
      detailTone={mistake ? 'progress' : 'neutral'}
      trailing={null}
      aside={
        <AppText variant="row" tabular>
          {formatMoney(amount, currency)}
        </AppText>
      }
    />
  );
}
