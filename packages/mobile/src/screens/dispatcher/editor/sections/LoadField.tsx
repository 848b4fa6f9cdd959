// How much of a van's room the task takes.
import { t } from '@vanward/shared';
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
      unit={loadUnit}
      hint={t('Counts towards a van’s capacity.')}
    />
  );
}
