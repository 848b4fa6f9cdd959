// Each column of a sheet of clients, with examples and what it will become.
import { clientColumnLabels, t } from '@vanward/shared';
import { useState } from 'react';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import { Card } from '../../../../components/ui';
import {
  firstAnswers,
  isAsRead,
  withAnswer,
} from '../../import/columns/columnAnswers';
import ColumnRow from '../../import/columns/ColumnRow';
import ColumnsFooter from '../../import/columns/ColumnsFooter';
import FileChoices from '../../import/FileChoices';
import type { ImportStepProps } from './useClientImport';

export default function ClientColumnsStep({
  session,
  preview,
  onDone,
  onBack,
}: ImportStepProps) {
  const { progressId, failure, choose } = session;
  const { columns } = preview;
  const [answers, setAnswers] = useState(() => firstAnswers(columns));

  const handleContinue = async () => {
    if (
      isAsRead(columns, answers) ||
      (await choose({ columns: answers.map(answer => answer ?? null) }))
    )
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
      subtitle={session.fileName}
      footer={footer}
      onBack={onBack}
    >
      <FileChoices
        preview={preview}
        onSheet={sheet => choose({ sheet })}
        onEncoding={encoding => choose({ encoding })}
      />
      <Card rows>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            column={column}
            labels={clientColumnLabels()}
            answer={answers[index]}
            onAnswer={field =>
              setAnswers(withAnswer(columns, answers, index, field))
            }
          />
        ))}
      </Card>
    </ScreenFrame>
  );
}
