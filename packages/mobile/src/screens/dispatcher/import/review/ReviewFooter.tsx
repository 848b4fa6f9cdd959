// The main actions: check the rows that are held back, import those that are ready, and then plan their day.
import { plural } from '@vanward/shared';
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
                ? 'Answer above'
                : plural(held.length, {
                    one: 'Check 1 row',
                    other: count => `Check ${count} rows`,
                  })
            }
            disabled={asking}
            onPress={onCheck}
          />
        )}
        {ready.length > 0 ? (
          <Button
            large
            label={plural(
              ready.length,
              ready.some(row => row.action === 'create')
                ? {
                    one: 'Import 1 task',
                    other: count => `Import ${count} tasks`,
                  }
                : {
                    one: 'Update 1 task',
                    other: count => `Update ${count} tasks`,
                  }
            )}
            busy={review.saving}
            onPress={handleImport}
          />
        ) : (
          done.length > 0 && (
            <Button
              large
              label="Plan day"
              onPress={() => onPlan(busiestDate(done))}
            />
          )
        )}
      </ButtonRow>
    </>
  );
}
