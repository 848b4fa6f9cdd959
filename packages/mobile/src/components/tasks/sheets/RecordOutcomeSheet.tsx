// A dispatcher records how a stop went, for a driver whose phone cannot.
import { failReasonsOf, isOpen, storedFailReason, t } from '@vanward/shared';
import { useState } from 'react';
import {
  amountOf,
  BLANK_DRAFT,
  reportOf,
  type DraftProps,
} from '../../../helpers/outcomeDraft';
import { useOrganisation } from '../../../hooks/useMembership';
import { takeOfficeStep } from '../../../store/board/taskThunks';
import ItemCounts from '../../door/ItemCounts';
import NoteField from '../../door/NoteField';
import PaymentFields from '../../door/PaymentFields';
import ReasonFields from '../../door/ReasonFields';
import TakenBackFields from '../../door/TakenBackFields';
import { useReasonForm } from '../../door/useReasonForm';
import { AppText, FormSheet, TabStrip, useToast } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { forTasks, shortTitle } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useLatestTask } from '../useLatestTask';

const endings = () =>
  [
    { value: 'complete', label: t('Completed') },
    { value: 'fail', label: t('Failed') },
  ] as const;
const usualReasons = () => [
  t('Phone is dead'),
  t('No signal'),
  t('Driver forgot'),
];

export default function RecordOutcomeSheet({ tasks, onClose }: TaskSheetProps) {
  const { send } = useBoardChanges();
  const toast = useToast();
  const organisation = useOrganisation();
  const { currency } = organisation;
  const task = useLatestTask(tasks[0]);
  const [type, setType] = useState<'complete' | 'fail'>('complete');
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const fields: DraftProps = {
    task,
    draft,
    onChange: changes => setDraft({ ...draft, ...changes }),
  };
  const completes = type === 'complete';

  const { field, form, submit, busy, dirty, failure } = useReasonForm(
    completes ? t('Why you are recording it') : t('What went wrong'),
    async typed => {
      const reason = completes ? typed : storedFailReason(typed, organisation);
      const outcome = completes
        ? reportOf(task, draft, currency)
        : { note: draft.note };
      await send(takeOfficeStep(task, { type, reason, outcome }));
      onClose();
      toast({
        message: t('Recorded the outcome of “{task}”', {
          task: shortTitle(task),
        }),
      });
    }
  );
  const closedMeanwhile = !busy && !isOpen(task.state);
  const disabled =
    closedMeanwhile ||
    (completes && Number.isNaN(amountOf(task, draft, currency)));

  return (
    <FormSheet
      title={t('Record the outcome')}
      subtitle={forTasks(tasks)}
      dirty={dirty || draft !== BLANK_DRAFT}
      action={{
        label: completes ? t('Record as completed') : t('Record as failed'),
        busy,
        disabled,
        onPress: submit,
      }}
      failure={
        closedMeanwhile ? t('Someone else has just closed this task.') : failure
      }
      onClose={onClose}
    >
      <TabStrip
        label={t('Outcome')}
        options={endings()}
        value={type}
        onChange={ending => {
          if (ending !== type) form.reset();
          setType(ending);
        }}
      />
      <AppText tone="neutral">
        {t(
          'It is marked as the office’s entry. If the driver’s phone sends its own later, that takes its place.'
        )}
      </AppText>
      <ReasonFields
        {...field}
        usual={
          completes
            ? usualReasons()
            : failReasonsOf(organisation).map(({ label }) => label)
        }
      />
      {completes && task.items.length > 0 && (
        <>
          <ItemCounts {...fields} />
          <TakenBackFields {...fields} />
        </>
      )}
      {completes && !!task.amountDue && <PaymentFields {...fields} />}
      <NoteField {...fields} />
    </FormSheet>
  );
}
