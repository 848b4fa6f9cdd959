// Sets what a new task of each type requires.
import {
  NO_REQUIREMENTS,
  requirementsSchema,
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
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface RequirementsSheetProps {
  onClose: () => void;
}

const schema = z.record(z.enum(TASK_TYPES), requirementsSchema);
const TABS = TASK_TYPES.map(value => ({ value, label: typeLabels()[value] }));
const SWITCHES = [
  ['signatureRequired', 'Signature', 'It cannot be skipped.'],
  ['photoRequired', 'Photo', 'A driver who cannot take one gives a reason.'],
  ['scanRequired', 'Scan', 'Of each barcode, or each printed label.'],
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
    <SaveSheet title="What stops require" saving={saving} onClose={onClose}>
      <TabStrip
        label="Type of task"
        options={TABS}
        value={type}
        onChange={setType}
      />
      {SWITCHES.map(([name, label, hint]) => (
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
          label="Checklist"
          options={checklistOptions(checklists)}
          placeholder="No checklist"
        />
      )}
      <AppText variant="detail" tone="neutral">
        New tasks start with these, also from a spreadsheet or the API. Tasks
        that exist keep what they have.
      </AppText>
    </SaveSheet>
  );
}
