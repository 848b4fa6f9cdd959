// One question of a checklist that is being edited.
import { t, type Question } from '@vanward/shared';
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

const kindOptions = (): Option<Question['kind']>[] => [
  { value: 'tick', label: t('Tick', { context: 'kind of answer' }) },
  { value: 'number', label: t('Number', { context: 'kind of answer' }) },
  { value: 'text', label: t('Text') },
  { value: 'choice', label: t('Choice', { context: 'kind of answer' }) },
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
    <Card role="group" aria-label={t('Question {number}', { number })}>
      <TextField
        control={control}
        name={`${name}.label`}
        label={t('Question {number}', { number })}
        placeholder={t('Client’s ID checked')}
        autoComplete="off"
        trailing={
          <>
            {onMoveUp && (
              <IconButton
                icon={ArrowUp}
                label={t('Move question {number} up', { number })}
                onPress={onMoveUp}
              />
            )}
            {onRemove && (
              <IconButton
                icon={Trash}
                label={t('Remove question {number}', { number })}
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
        label={t('Answer')}
        options={kindOptions()}
      />
      {kind === 'choice' && (
        <TextField
          multiline
          control={control}
          name={`${name}.choices`}
          label={t('Choices')}
          hint={t('One on each line.')}
        />
      )}
      <SwitchField
        control={control}
        name={`${name}.required`}
        label={t('Required')}
      />
    </Card>
  );
}
