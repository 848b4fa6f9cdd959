// The way on from a sheet's columns, once each has an answer.
import { t } from '@vanward/shared';
import { FailureBanner } from '../../../../components/forms';
import { Button } from '../../../../components/ui';
import ReadingProgress from '../ReadingProgress';

interface ColumnsFooterProps {
  answers: unknown[];
  progressId?: string;
  failure?: string;
  onContinue: () => unknown;
}

export default function ColumnsFooter({
  answers,
  progressId,
  failure,
  onContinue,
}: ColumnsFooterProps) {
  const unanswered = answers.filter(answer => answer === undefined).length;
  return progressId ? (
    <ReadingProgress key={progressId} id={progressId} />
  ) : (
    <>
      <FailureBanner pinned failure={failure} />
      <Button
        large
        label={
          unanswered > 0
            ? t(
                '{count, plural, one {# column needs an answer} other {# columns need an answer}}',
                { count: unanswered }
              )
            : t('Use these columns')
        }
        disabled={unanswered > 0}
        onPress={onContinue}
      />
    </>
  );
}
