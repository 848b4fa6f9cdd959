// One question of a checklist that is being edited.
import type { Question } from '@vanward/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import {
  SelectField,
  SwitchField,
  TextField,
} from '../../../../components/forms';
import { Card, IconButton, type Option } from '../../../../components/ui';
import type { ChecklistControl } from './checklistForm';

interface QuestionCardProps {
  control: ChecklistControl;
  index: number;
  onMoveUp?: () => void;
  onRemove?: () => void;
}

const KINDS: Option<Question['kind']>[] = [
  { value: 'tick', label: 'Tick' },
  { value: 'number', label: 'Number' },
  { value: 'text', label: 'Text' },
  { value: 'choice', label: 'Choice' },
];

export default function QuestionCard({
  control,
  index,
  onMoveUp,
  onRemove,
}: QuestionCardProps) {
  const name = `questions.${index}` as const;
  const number = index + 1;
  const kind = useWatch({ control, name: `${name}.kind` });
  return (
    <Card role="group" aria-label={`Question ${number}`}>
      <TextField
        control={control}
        name={`${name}.label`}
        label={`Question ${number}`}
        placeholder="Client’s ID checked"
        autoComplete="off"
        trailing={
          <>
            {onMoveUp && (
              <IconButton
                icon={ArrowUp}
                label={`Move question ${number} up`}
                onPress={onMoveUp}
              />
            )}
            {onRemove && (
              <IconButton
                icon={Trash}
                label={`Remove question ${number}`}
                onPress={onRemove}
              />
            )}
          </>
        }
      />
      <SelectField
        pills
        control={control}
        name={`${name}.kind`}
        label="Answer"
        options={KINDS}
      />
      {kind === 'choice' && (
        <TextField
          multiline
          control={control}
          name={`${name}.choices`}
          label="Choices"
          hint="One on each line."
        />
      )}
      <SwitchField
        control={control}
        name={`${name}.required`}
        label="Required"
      />
    </Card>
  );
}
