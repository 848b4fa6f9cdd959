// Asks, once for the sheet, what references mean that are known only from another day.
import { plural, type ImportChoices } from '@vanward/shared';
import { FieldFrame } from '../../../../components/forms';
import { PillGroup } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { dayWords } from '../importWords';
import type { Review } from '../session/useImport';

interface ReferenceQuestionProps {
  review: Review;
}

const ANSWERS = [
  { value: 'new', label: 'New work' },
  { value: 'moved', label: 'Moved' },
] as const;

const EFFECTS = {
  new: 'New tasks are added. The other day stays as it is.',
  moved: 'Tasks that have not started leave their day for this sheet’s.',
};

export default function ReferenceQuestion({
  review: { preview, choices, choose },
}: ReferenceQuestionProps) {
  const today = useToday();
  if (!preview.referenceQuestion) return null;
  const { count, reference, date } = preview.referenceQuestion;
  const day = dayWords(date, today);
  const question = plural(count, {
    one: `Reference ${reference} is already on ${day}. Is this new work, or has it moved?`,
    other: references =>
      `${references} references are already on another day, such as ${reference} on ${day}. Is this new work, or has it moved?`,
  });
  return (
    <FieldFrame
      label={question}
      hint={choices.knownReferences && EFFECTS[choices.knownReferences]}
    >
      <PillGroup<ImportChoices['knownReferences']>
        label={question}
        options={ANSWERS}
        value={choices.knownReferences}
        onChange={knownReferences => void choose({ knownReferences })}
      />
    </FieldFrame>
  );
}
