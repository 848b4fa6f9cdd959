// The main actions: check the rows that are held back, import those that are ready, and then plan their day.
import { countOf } from '@vanward/shared';
import ButtonRow from '../../../../components/layout/ButtonRow';
import { Banner, Button, useToast } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import ReadingProgress from '../ReadingProgress';
import { busiestDate, outcomeWords } from '../session/rowStanding';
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
  const { ready, held, done } = review.groups;
  if (progressId) return <ReadingProgress key={progressId} id={progressId} />;

  // Until that is answered, every dated row is held back for it.
  const asking = !!preview.dateQuestion && !choices.dateOrder;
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
                ? 'Choose the day above'
                : `Check ${countOf(held.length, 'row')}`
            }
            disabled={asking}
            onPress={onCheck}
          />
        )}
        {ready.length > 0 ? (
          <Button
            large
            label={`Import ${countOf(ready.length, 'task')}`}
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
