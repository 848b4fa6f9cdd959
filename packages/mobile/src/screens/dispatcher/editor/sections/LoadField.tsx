// How much of a van's room the task takes.
import { t, unitNames } from '@vanward/shared';
import { NumberField } from '../../../../components/forms';
import { useOrganisation } from '../../../../hooks/useMembership';
import { fieldLabels, type TaskControl } from '../form/taskForm';

interface LoadFieldProps {
  control: TaskControl;
}

export default function LoadField({ control }: LoadFieldProps) {
  const { loadUnit } = useOrganisation();
  return (
    <NumberField
      control={control}
      name="load"
      label={fieldLabels().load}
      unit={unitNames(loadUnit).many}
      hint={t('Counts towards a van’s capacity.')}
    />
  );
}
