// The main actions: check the rows that are held back, import those that are ready, and then plan their day.
import { t } from '@vanward/shared';
import ButtonRow from '../../../../components/layout/ButtonRow';
import { Banner, Button, useToast } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import { outcomeWords } from '../importWords';
import ReadingProgress from '../ReadingProgress';
import { busiestDate } from '../session/rowStanding';
import type { Review } from '../session/useImport';

interface ReviewFooterProps {
  review: Review;
  onCheck: () => void;
  onPlan: (date?: string) => void;
}

export default function ReviewFooter({
  review,
  onCheck,
  onPlan,
}: ReviewFooterProps) {
  const attempt = useAttempt();
  const toast = useToast();
  const { progressId, failure, preview, choices } = review;
  const { ready, held, imported, untouched } = review.groups;
  const done = imported.length > 0 ? imported : untouched;
  if (progressId) return <ReadingProgress key={progressId} id={progressId} />;

  // Rows that are held for a question cannot be fixed one by one.
  const asking =
    (!!preview.dateQuestion && !choices.dateOrder) ||
    (!!preview.referenceQuestion && !choices.knownReferences);
  const handleImport = () =>
    attempt(async () =>
      toast({ message: outcomeWords(await review.saveReady()) })
    );
  return (
    <>
      {!!failure && <Banner pinned tone="trouble" message={failure} />}
      <ButtonRow>
        {held.length > 0 && (
          <Button
            large
            variant={ready.length + done.length > 0 ? 'secondary' : 'primary'}
            label={
              asking
                ? t('Answer above')
                : t('{count, plural, one {Check # row} other {Check # rows}}', {
                    count: held.length,
                  })
            }
            disabled={asking}
            onPress={onCheck}
          />
        )}
        {ready.length > 0 ? (
          <Button
            large
            label={
              ready.some(row => row.action === 'create')
                ? t(
                    '{count, plural, one {Import # task} other {Import # tasks}}',
                    { count: ready.length }
                  )
                : t(
                    '{count, plural, one {Update # task} other {Update # tasks}}',
                    { count: ready.length }
                  )
            }
            busy={review.saving}
            onPress={handleImport}
          />
        ) : (
          done.length > 0 && (
            <Button
              large
              label={t('Plan day')}
              onPress={() => onPlan(busiestDate(done))}
            />
          )
        )}
      </ButtonRow>
    </>
  );
}
