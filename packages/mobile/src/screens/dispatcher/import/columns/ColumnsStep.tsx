// Before the rows: each column with examples and what it will become, the questions first.
import { importFieldLabels, t, type ImportColumn } from '@vanward/shared';
import { useState } from 'react';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { AppText, Card } from '../../../../components/ui';
import FileChoices from '../FileChoices';
import type { Review } from '../session/useImport';
import { firstAnswers, withAnswer } from './columnAnswers';
import ColumnRow from './ColumnRow';
import ColumnsFooter from './ColumnsFooter';

interface ColumnsStepProps {
  review: Review;
  subtitle: string;
  onDone: () => void;
  onBack: () => void;
}

const groupTitles = () => ({
  asked: t('To answer'),
  used: t('Used', { context: 'columns' }),
  notable: t('Left out, but worth a look'),
  leftOut: t('Left out', { context: 'columns' }),
  empty: t('Empty', { context: 'columns' }),
});

function groupOf({
  question,
  field,
  unused,
  example,
}: ImportColumn): keyof ReturnType<typeof groupTitles> {
  if (question) return 'asked';
  if (field) return 'used';
  if (unused) return 'notable';
  return example ? 'leftOut' : 'empty';
}

export default function ColumnsStep({
  review,
  subtitle,
  onDone,
  onBack,
}: ColumnsStepProps) {
  const { preview, progressId, failure } = review;
  const { columns } = preview;
  const [answers, setAnswers] = useState(() => firstAnswers(columns));

  const handleContinue = async () => {
    if (await review.chooseColumns(answers.map(answer => answer ?? null)))
      onDone();
  };
  const footer = (
    <ColumnsFooter
      progressId={progressId}
      failure={failure}
      answers={answers}
      onContinue={handleContinue}
    />
  );
  return (
    <ScreenFrame
      title={t('Check the columns')}
      subtitle={subtitle}
      footer={footer}
      onBack={onBack}
    >
      <AppText tone="neutral">
        {preview.layoutKey
          ? t(
              'Once you import, sheets with these headings are read the same way.'
            )
          : t(
              'This sheet has no headings, so its columns were judged by their cells.'
            )}
      </AppText>
      <FileChoices
        preview={review.preview}
        onSheet={review.chooseSheet}
        onEncoding={encoding => review.choose({ encoding })}
      />
      {Object.entries(groupTitles()).map(([group, title]) => {
        const rows = columns.flatMap((column, index) =>
          groupOf(column) === group ? (
            <ColumnRow
              key={index}
              column={column}
              labels={importFieldLabels()}
              answer={answers[index]}
              onAnswer={field =>
                setAnswers(withAnswer(columns, answers, index, field))
              }
            />
          ) : (
            []
          )
        );
        return (
          rows.length > 0 && (
            <ScreenSection key={group} title={title}>
              <Card rows>{rows}</Card>
            </ScreenSection>
          )
        );
      })}
    </ScreenFrame>
  );
}
