// What each driver has collected on a day, and has still to collect.
import {
  compareNames,
  formatDate,
  isOpen,
  paymentApi,
  POLL_HOLD_MS,
  t,
} from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeTotals, formatTotal } from '../../../helpers/payments';
import { driverName } from '../../../helpers/words/driverName';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMembersById,
  selectTasks,
} from '../../../store/live/liveSelectors';
import PaymentRow from '../../door/PaymentRow';
import PaymentTotals from '../../door/PaymentTotals';
import {
  AppText,
  Card,
  ErrorState,
  FormSheet,
  ListRow,
  LoadingState,
} from '../../ui';
import DriverMark from '../DriverMark';
import { useTaskActions, type TaskSheetProps } from '../taskActions';

export default function PaymentsSheet({
  tasks: [{ date }],
  onClose,
}: TaskSheetProps) {
  const actions = useTaskActions();
  const { currency } = useOrganisation();
  const members = useAppSelector(selectMembersById);
  const owed = useAppSelector(selectTasks).flatMap(
    ({ driverId, amountDue, ...task }) =>
      amountDue && task.date === date && isOpen(task.state)
        ? { driverId, amount: amountDue }
        : []
  );
  const { data, error, refetch } = useApiQuery(
    paymentApi.list,
    { query: { date } },
    { everyMs: POLL_HOLD_MS }
  );
  const [openedId, setOpenedId] = useState<string | null>();
  const payments = data?.payments ?? [];
  const nameOf = (id: string | null) => driverName(members[id ?? '']);
  const driverIds = [
    ...new Set([...payments, ...owed].map(({ driverId }) => driverId)),
  ].sort((a, b) => compareNames(nameOf(a), nameOf(b)));

  function handleOpen(taskId: string) {
    onClose();
    actions.open(taskId);
  }

  function renderDriver(id: string | null) {
    const own = payments.filter(({ driverId }) => driverId === id);
    const toCome = owed.filter(({ driverId }) => driverId === id);
    const opened = openedId === id;
    const details = [
      describeTotals(own, currency),
      toCome.length > 0 &&
        t('{amount} still to collect', {
          amount: formatTotal(toCome, currency),
        }),
    ];
    return [
      <ListRow
        key={id ?? 'nobody'}
        aria-expanded={opened}
        leading={<DriverMark driver={members[id ?? ''] ?? null} />}
        title={nameOf(id)}
        detail={details.filter(Boolean).join('\n')}
        trailing={null}
        aside={
          <AppText variant="heading" tabular>
            {formatTotal(own, currency)}
          </AppText>
        }
        selected={opened}
        onPress={
          own.length > 0
            ? () => setOpenedId(opened ? undefined : id)
            : undefined
        }
      />,
      ...(opened ? own : []).map(payment => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => handleOpen(payment.taskId)}
          style={styles.payment}
        />
      )),
    ];
  }

  return (
    <FormSheet
      title={t('Money collected')}
      subtitle={formatDate(date)}
      onClose={onClose}
    >
      {!data &&
        (error ? (
          <ErrorState
            title={t('The payments could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState />
        ))}
      <PaymentTotals payments={payments} />
      {data && driverIds.length > 0 && (
        <Card rows>{driverIds.flatMap(renderDriver)}</Card>
      )}
      {data && (
        <AppText variant="detail" tone="neutral">
          {payments.length > 0
            ? t(
                'Choose a driver to see each payment. A phone with no signal may hold more.'
              )
            : t('Nothing has been collected yet.')}
        </AppText>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ payment: { paddingLeft: 60 } });
