// The main action: import the rows that are ready, and then plan their day.
import { countOf } from '@vanward/shared';
import { AppText, Banner, Button, useToast } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import { TIGHT_GROWTH } from '../../../../theme/tokens';
import ReadingProgress from '../ReadingProgress';
import { busiestDate, outcomeWords } from '../session/rowStanding';
import type { Review } from '../session/useImport';

interface ReviewFooterProps {
  review: Review;
  onPlan: (date?: string) => void;
}

export default function ReviewFooter({ review, onPlan }: ReviewFooterProps) {
  const attempt = useAttempt();
  const toast = useToast();
  const { progressId, failure } = review;
  const { ready, held, done } = review.groups;
  if (progressId) return <ReadingProgress key={progressId} id={progressId} />;

  const handleImport = () =>
    attempt(async () =>
      toast({ message: outcomeWords(await review.saveReady()) })
    );
  return (
    <>
      {!!failure && <Banner tone="trouble" message={failure} />}
      {held.length > 0 && (
        <AppText
          variant="detail"
          tone="neutral"
          centred
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {countOf(held.length, 'row is', 'rows are')} held back until checked.
        </AppText>
      )}
      {ready.length === 0 && done.length > 0 ? (
        <Button
          large
          label="Plan day"
          onPress={() => onPlan(busiestDate(done))}
        />
      ) : (
        <Button
          large
          label={
            ready.length > 0
              ? `Import ${countOf(ready.length, 'task')}`
              : 'Import'
          }
          disabled={ready.length === 0}
          busy={review.saving}
          onPress={handleImport}
        />
      )}
    </>
  );
}
