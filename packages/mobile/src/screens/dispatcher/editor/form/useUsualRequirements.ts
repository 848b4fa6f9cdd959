// Lets a new task's requirements follow its type, except those that were set by hand.
import { NO_REQUIREMENTS, type TaskType } from '@vanward/shared';
import { useController } from 'react-hook-form';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { TaskControl } from './taskForm';

export function useUsualRequirements(control: TaskControl) {
  const { requirements } = useOrganisation();
  const fields = [
    useController({ control, name: 'signatureRequired' }).field,
    useController({ control, name: 'photoRequired' }).field,
    useController({ control, name: 'scanRequired' }).field,
    useController({ control, name: 'checklistId' }).field,
  ];
  const usualFor = (type: TaskType) => requirements[type] ?? NO_REQUIREMENTS;
  return (from: TaskType, to: TaskType) => {
    for (const { name, value, onChange } of fields)
      if (value === usualFor(from)[name]) onChange(usualFor(to)[name]);
  };
}
