// One question of the firm's checklist.
import { MAX_ANSWER_LENGTH, t, type Question } from '@vanward/shared';
import Diff from 'lucide-react-native/icons/diff';
import { FieldFrame } from '../../../components/forms';
import {
  Card,
  CheckRow,
  IconButton,
  PillGroup,
  TextBox,
} from '../../../components/ui';
import { answerOf, type DraftProps } from '../../../helpers/outcomeDraft';

interface QuestionFieldProps extends DraftProps {
  question: Question;
  /** Marks it, if it is required and has no answer. */
  isMissed: boolean;
}

export default function QuestionField({
  question,
  isMissed,
  draft: { answers },
  onChange,
}: QuestionFieldProps) {
  const { id, label, kind, required, choices = [] } = question;
  const answer = answers[id];
  const typed = typeof answer?.typed === 'string' ? answer.typed : '';
  const handleChange = (value: string | boolean) =>
    onChange({ answers: { ...answers, [id]: { label, kind, typed: value } } });
  const missed = isMissed ? t('This is required') : undefined;
  const error =
    answer && Number.isNaN(answerOf(answer)) ? t('Enter a number') : missed;

  if (kind === 'tick')
    return (
      <FieldFrame error={error}>
        <Card rows>
          <CheckRow
            label={label}
            detail={required ? null : t('Optional')}
            value={answer?.typed === true}
            onChange={handleChange}
          />
        </Card>
      </FieldFrame>
    );

  // A phone's decimal keypad has no minus, and a freezer needs one.
  const numeric = kind === 'number' && {
    inputMode: 'decimal' as const,
    trailing: (
      <IconButton
        icon={Diff}
        label={t('Change the sign: {question}', { question: label })}
        onPress={() =>
          handleChange(typed.startsWith('-') ? typed.slice(1) : `-${typed}`)
        }
      />
    ),
  };
  return (
    <FieldFrame
      label={required ? label : t('{label} (optional)', { label })}
      error={error}
    >
      {kind === 'choice' ? (
        <PillGroup
          label={label}
          options={[...new Set(choices)].map(value => ({
            value,
            label: value,
          }))}
          value={typed}
          onChange={handleChange}
        />
      ) : (
        <TextBox
          {...numeric}
          label={label}
          invalid={!!error}
          maxLength={MAX_ANSWER_LENGTH}
          value={typed}
          onChangeText={handleChange}
        />
      )}
    </FieldFrame>
  );
}
