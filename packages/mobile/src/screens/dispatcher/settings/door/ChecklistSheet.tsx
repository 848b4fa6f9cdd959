// Makes, edits or deletes one of the firm's checklists.
import {
  compareNames,
  MAX_QUESTIONS,
  t,
  type Checklist,
} from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { Button, useConfirm } from '../../../../components/ui';
import { mergeRecords } from '../../../../helpers/differences';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';
import {
  blankQuestion,
  checklistFormSchema,
  toChecklistValues,
} from './checklistForm';
import QuestionCard from './QuestionCard';

interface ChecklistSheetProps {
  /** Absent for a new one. */
  checklist?: Checklist;
  onClose: () => void;
}

const deleteQuestion = () => ({
  title: t('Delete this checklist?'),
  message: t(
    'Tasks that use it stop asking for it. Answers already given are kept.'
  ),
  confirmLabel: t('Delete'),
  destructive: true,
});

export default function ChecklistSheet({
  checklist,
  onClose,
}: ChecklistSheetProps) {
  const update = useOrganisationUpdate();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [initial] = useState(() => toChecklistValues(checklist));
  const [opened] = useState(checklist?.questions ?? []);
  const { checklists } = useOrganisation();
  const stored = checklists.find(({ id }) => id === initial.id);
  const others = checklists.filter(other => other !== stored);
  const saveWith = (...own: Checklist[]) =>
    update({
      checklists: [...others, ...own].sort((a, b) =>
        compareNames(a.name, b.name)
      ),
    }).then(onClose);
  const { control, ...saving } = useZodForm(
    checklistFormSchema,
    initial,
    (values, changes) =>
      saveWith({
        ...values,
        ...stored,
        ...changes,
        questions: mergeRecords(
          opened,
          values.questions,
          stored?.questions ?? opened
        ),
      })
  );
  const { fields, append, remove, swap } = useFieldArray({
    control,
    name: 'questions',
    keyName: 'key',
  });
  const handleDelete = async () => {
    if (await confirm(deleteQuestion())) await attempt(() => saveWith());
  };

  return (
    <SaveSheet
      title={checklist ? t('Edit checklist') : t('New checklist')}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        hint={
          checklist
            ? t('Changes reach every open task that uses it.')
            : t('Choose it on a task, or under “What stops require”.')
        }
        autoComplete="off"
        autoFocus={!checklist}
      />
      {fields.map(({ key }, index) => (
        <QuestionCard
          key={key}
          control={control}
          index={index}
          onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUESTIONS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('Add a question')}
          onPress={() => append(blankQuestion())}
        />
      )}
      {checklist && (
        <Button
          variant="dangerTinted"
          label={t('Delete this checklist')}
          onPress={handleDelete}
        />
      )}
    </SaveSheet>
  );
}
