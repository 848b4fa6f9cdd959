// The kind of work: one stop, or for a new job a pickup with its drop.
import { t, type TaskType } from '@vanward/shared';
import { useController } from 'react-hook-form';
import { FieldFrame, useField } from '../../../../components/forms';
import { PillGroup, type Option } from '../../../../components/ui';
import { typeOptions } from '../../../../helpers/words/taskTypes';
import { fieldLabels, type TaskControl } from '../form/taskForm';
import { useUsualRequirements } from '../form/useUsualRequirements';

interface TypeFieldProps {
  control: TaskControl;
  isNew: boolean;
}

type Kind = TaskType | 'pair';

const pairOptions = (): Option<Kind>[] => [
  { value: 'pair', label: t('Pickup and drop') },
];

export default function TypeField({ control, isNew }: TypeFieldProps) {
  const label = fieldLabels().type;
  const type = useField({ control, name: 'type', label });
  const paired = useController({ control, name: 'pickup.wanted' }).field;
  const followType = useUsualRequirements(control);
  const ownKind = paired.value ? pairOptions() : typeOptions();
  const handleChange = (kind: Kind) => {
    paired.onChange(kind === 'pair');
    const chosen = kind === 'pair' ? 'delivery' : kind;
    if (isNew) followType(type.value as TaskType, chosen);
    type.onChange(chosen);
  };
  return (
    <FieldFrame {...type.frame}>
      <PillGroup
        label={label}
        options={isNew ? [...typeOptions(), ...pairOptions()] : ownKind}
        value={paired.value ? 'pair' : (type.value as TaskType)}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
