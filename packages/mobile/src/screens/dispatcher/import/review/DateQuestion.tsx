// Asks whether the day or the month comes first, when a sheet's dates could be either.
import { formatDate, t, type DateOrder } from '@vanward/shared';
import { FieldFrame } from '../../../../components/forms';
import { PillGroup } from '../../../../components/ui';
import type { Review } from '../session/useImport';

interface DateQuestionProps {
  review: Review;
}

export default function DateQuestion({ review }: DateQuestionProps) {
  const { preview, choices, choose } = review;
  const { dateQuestion } = preview;
  if (!dateQuestion) return null;
  const question = t('Which day is {cell}?', { cell: dateQuestion.text });
  return (
    <FieldFrame label={question}>
      <PillGroup<DateOrder | undefined>
        label={question}
        options={(['dayFirst', 'monthFirst'] as const).map(value => ({
          value,
          label: formatDate(dateQuestion[value], 'full'),
        }))}
        value={choices.dateOrder}
        onChange={dateOrder => void choose({ dateOrder })}
      />
    </FieldFrame>
  );
}
