// Asks why a completion was a mistake, and says what marking it does.
import { formatMoney, stepLabels, t, type Task } from '@vanward/shared';
import { useOrganisation } from '../../hooks/useMembership';
import { AppText, Banner, FormSheet } from '../ui';
import ReasonFields from './ReasonFields';
import { useReasonForm } from './useReasonForm';

interface MistakeFormProps {
  task: Task;
  onMark: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

const usualReasons = () => [
  t('Tapped by accident'),
  t('Wrong stop'),
  t('Wrong goods'),
];

export default function MistakeForm({
  task,
  onMark,
  onClose,
}: MistakeFormProps) {
  const { currency } = useOrganisation();
  const collected = task.outcome?.amountCollected;
  const { field, submit, busy, dirty, failure } = useReasonForm(
    t('What happened'),
    async reason => {
      await onMark(reason);
      onClose();
    }
  );
  return (
    <FormSheet
      title={t('Completed by mistake?')}
      subtitle={task.title}
      dirty={dirty && !usualReasons().includes(field.value)}
      action={{
        label: stepLabels().mistake,
        variant: 'danger',
        busy,
        onPress: submit,
      }}
      failure={failure}
      onClose={onClose}
    >
      <AppText>
        {t(
          'It stays on record but no longer counts as done. A new task for the same stop joins the route. This cannot be undone.'
        )}
      </AppText>
      {!!collected && (
        <Banner
          tone="progress"
          message={t(
            'The {amount} recorded here still counts in the day’s total.',
            { amount: formatMoney(collected, currency) }
          )}
          detail={t(
            'The new task will not ask for it again. If the client has not paid, it must still be collected.'
          )}
        />
      )}
      <ReasonFields {...field} usual={usualReasons()} />
    </FormSheet>
  );
}
