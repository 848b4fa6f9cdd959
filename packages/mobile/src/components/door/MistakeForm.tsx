// Asks why a completion was a mistake, and says what marking it does.
import { formatMoney, STEPS, type Task } from '@vanward/shared';
import { useOrganisation } from '../../hooks/useMembership';
import { AppText, Banner, FormSheet } from '../ui';
import ReasonFields from './ReasonFields';
import { useReasonForm } from './useReasonForm';

interface MistakeFormProps {
  task: Task;
  onMark: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

const USUAL = ['Tapped by accident', 'Wrong stop', 'Wrong goods'];

export default function MistakeForm({
  task,
  onMark,
  onClose,
}: MistakeFormProps) {
  const { currency } = useOrganisation();
  const collected = task.outcome?.amountCollected;
  const { field, submit, busy, dirty, failure } = useReasonForm(
    'What happened',
    async reason => {
      await onMark(reason);
      onClose();
    }
  );
  return (
    <FormSheet
      title="Completed by mistake?"
      subtitle={task.title}
      dirty={dirty && !USUAL.includes(field.value)}
      action={{
        label: STEPS.mistake.label,
        variant: 'danger',
        busy,
        onPress: submit,
      }}
      failure={failure}
      onClose={onClose}
    >
      <AppText>
        It stays on record but no longer counts as done. A new task for the same
        stop joins the route. This cannot be undone.
      </AppText>
      {!!collected && (
        <Banner
          tone="progress"
          message={`The ${formatMoney(collected, currency)} recorded here still counts in the day’s total.`}
          detail="The new task will not ask for it again. If the client has not paid, it must still be collected."
        />
      )}
      <ReasonFields {...field} usual={USUAL} />
    </FormSheet>
  );
}
