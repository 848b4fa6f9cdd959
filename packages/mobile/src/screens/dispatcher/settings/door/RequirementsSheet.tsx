// Sets what a new task of each type requires.
import {
  NO_REQUIREMENTS,
  requirementsSchema,
  t,
  TASK_TYPES,
  type TaskType,
} from '@vanward/shared';
import { useState } from 'react';
import { z } from 'zod';
import { checklistOptions } from '../../../../components/door/checklistOptions';
import {
  SaveSheet,
  SelectField,
  SwitchField,
  useZodForm,
} from '../../../../components/forms';
import { AppText, TabStrip } from '../../../../components/ui';
import { typeOptions } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface RequirementsSheetProps {
  onClose: () => void;
}

const schema = z.record(z.enum(TASK_TYPES), requirementsSchema);
const switches = () =>
  [
    ['signatureRequired', t('Signature'), t('It cannot be skipped.')],
    [
      'photoRequired',
      t('Photo'),
      t('A driver who cannot take one gives a reason.'),
    ],
    ['scanRequired', t('Scan'), t('Of each barcode, or each printed label.')],
  ] as const;

export default function RequirementsSheet({ onClose }: RequirementsSheetProps) {
  const { requirements, checklists } = useOrganisation();
  const update = useOrganisationUpdate();
  const [type, setType] = useState<TaskType>('delivery');
  const { control, ...saving } = useZodForm(
    schema,
    Object.fromEntries(
      TASK_TYPES.map(each => [each, requirements[each] ?? NO_REQUIREMENTS])
    ),
    (_values, changes) =>
      update({ requirements: { ...requirements, ...changes } }).then(onClose)
  );
  return (
    <SaveSheet
      title={t('What stops require')}
      saving={saving}
      onClose={onClose}
    >
      <TabStrip
        label={t('Type of task')}
        options={typeOptions()}
        value={type}
        onChange={setType}
      />
      {switches().map(([name, label, hint]) => (
        <SwitchField
          key={type + name}
          control={control}
          name={`${type}.${name}`}
          label={label}
          hint={hint}
        />
      ))}
      {checklists.length > 0 && (
        <SelectField
          key={type}
          control={control}
          name={`${type}.checklistId`}
          label={t('Checklist')}
          options={checklistOptions(checklists)}
          placeholder={t('No checklist')}
        />
      )}
      <AppText variant="detail" tone="neutral">
        {t(
          'New tasks start with these, also from a spreadsheet or the API. Tasks that exist keep what they have.'
        )}
      </AppText>
    </SaveSheet>
  );
}
