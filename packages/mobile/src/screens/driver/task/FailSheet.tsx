// Asks why a stop failed, with the usual reasons one tap away.
import { failReasonSchema, refuseStep, type Task } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField, useZodForm } from '../../../components/forms';
import { AppText, FormSheet, PillGroup } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';

interface FailSheetProps {
  task: Task;
  onClose: () => void;
}

const USUAL_REASONS = [
  'Nobody there',
  'Business closed',
  'Refused by client',
  'Wrong address',
  'No access',
  'Goods damaged',
  'Out of time',
];
const OPTIONS = USUAL_REASONS.map(reason => ({ value: reason, label: reason }));

const schemaFor = (task: Task) =>
  z.object({
    reason: failReasonSchema.superRefine((reason, context) => {
      const refusal = refuseStep({
        type: 'fail',
        task,
        reason,
        by: 'driver',
        otherTaskActive: false,
        signed: false,
      });
      if (refusal) context.addIssue(refusal.message);
    }),
  });

export default function FailSheet({ task, onClose }: FailSheetProps) {
  const dispatch = useAppDispatch();
  const { form, control, submit, busy, dirty, failure } = useZodForm(
    schemaFor(task),
    { reason: '' },
    async values => {
      await dispatch(takeStep({ taskId: task.id, type: 'fail', ...values }));
      onClose();
    }
  );
  const reason = useWatch({ control, name: 'reason' });

  return (
    <FormSheet
      title="What went wrong?"
      dirty={dirty && !USUAL_REASONS.includes(reason)}
      action={{
        label: 'Mark as failed',
        variant: 'danger',
        busy,
        onPress: submit,
      }}
      failure={failure}
      onClose={onClose}
    >
      <AppText tone="neutral" numberOfLines={2}>
        {task.title}
      </AppText>
      <PillGroup
        label="Usual reasons"
        options={OPTIONS}
        value={reason}
        onChange={value =>
          form.setValue('reason', value, { shouldValidate: true })
        }
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Dispatch sees this. A failed task cannot be reopened."
        multiline
      />
    </FormSheet>
  );
}
