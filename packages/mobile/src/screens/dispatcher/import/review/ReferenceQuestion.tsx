// Asks, once for the sheet, what references mean that are known only from another day.
import { t, type ImportChoices } from '@vanward/shared';
import { FieldFrame } from '../../../../components/forms';
import { PillGroup } from '../../../../components/ui';
import { formatDay } from '../../../../helpers/words/formatDay';
import { useToday } from '../../../../hooks/useNow';
import type { Review } from '../session/useImport';

interface ReferenceQuestionProps {
  review: Review;
}

const answers = () =>
  [
    { value: 'new', label: t('New work') },
    { value: 'moved', label: t('Moved') },
  ] as const;

const effects = () => ({
  new: t('New tasks are added. The other day stays as it is.'),
  moved: t('Tasks that have not started leave their day for this sheet’s.'),
});

export default function ReferenceQuestion({
  review: { preview, choices, choose },
}: ReferenceQuestionProps) {
  const today = useToday();
  if (!preview.referenceQuestion) return null;
  const { count, reference, date } = preview.referenceQuestion;
  const day = formatDay(date, today);
  const question = t(
    '{count, plural, one {Reference {reference} is already on {date}. Is this new work, or has it moved?} other {# references are already on another day, such as {reference} on {date}. Is this new work, or has it moved?}}',
    { count, reference, date: day }
  );
  return (
    <FieldFrame
      label={question}
      hint={choices.knownReferences && effects()[choices.knownReferences]}
    >
      <PillGroup<ImportChoices['knownReferences']>
        label={question}
        options={answers()}
        value={choices.knownReferences}
        onChange={knownReferences => void choose({ knownReferences })}
      />
    </FieldFrame>
  );
}
