// Asks why a stop failed, with the usual reasons one tap away.
import {
  failReasonSchema,
  MIN_REASON_LENGTH,
  refuseStep,
  type Task,
} from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField, useZodForm } from '../../../components/forms';
import { AppText, FormSheet, PillGroup } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';
import InHandBanner from '../inHand/InHandBanner';
import { useTaskInHand } from '../inHand/useTaskInHand';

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

const usualReasonIn = (text: string) =>
  USUAL_REASONS.find(usual => text.startsWith(usual)) ?? '';

/** A usual reason replaces another, and goes before a typed one. */
function withUsualReason(usual: string, text: string) {
  const typed = text.slice(usualReasonIn(text).length).replace(/^[\s.,:]+/, '');
  return typed.trim().length < MIN_REASON_LENGTH ? usual : `${usual}. ${typed}`;
}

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
  useTaskInHand(task.id);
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
      notice={<InHandBanner taskId={task.id} />}
      onClose={onClose}
    >
      <AppText tone="neutral" numberOfLines={2}>
        {task.title}
      </AppText>
      <PillGroup
        label="Usual reasons"
        options={OPTIONS}
        value={usualReasonIn(reason)}
        onChange={value =>
          form.setValue('reason', withUsualReason(value, reason), {
            shouldValidate: true,
          })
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
