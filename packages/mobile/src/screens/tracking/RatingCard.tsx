// Asks the client how it went. One press rates, and a comment can follow.
import { POOR_STARS, t, trackingApi, type Rating } from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import StarRow from '../../components/ratings/StarRow';
import { AppText, Button, Card } from '../../components/ui';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import { useAttempt } from '../../hooks/useAttempt';
import { space } from '../../theme/tokens';
import CommentSheet from './CommentSheet';
import type { TrackingProps } from './trackingProps';

export default function RatingCard({ token, tracking }: TrackingProps) {
  const attempt = useAttempt();
  const [send] = useApiMutation(trackingApi.rate, trackingApi.read);
  const [commenting, setCommenting] = useState(false);
  const { stars = 0, comment = '' } = tracking.rating ?? {};
  const rate = (changes: Partial<Rating>) =>
    send({ params: { token }, body: { stars, comment, ...changes } });
  const invitation =
    stars > POOR_STARS ? t('Add a comment') : t('Tell us what went wrong');

  return (
    <Card style={styles.card}>
      <AppText variant="heading" level={2} aria-live="polite" centred>
        {stars ? t('Thank you for your rating') : t('How did it go?')}
      </AppText>
      <StarRow
        stars={stars}
        onChange={chosen => void attempt(() => rate({ stars: chosen }))}
      />
      {!!comment && (
        <AppText tone="neutral" centred>
          {comment}
        </AppText>
      )}
      {stars > 0 && (
        <Button
          variant="plain"
          label={comment ? t('Change your comment') : invitation}
          onPress={() => setCommenting(true)}
        />
      )}
      {commenting && (
        <CommentSheet
          comment={comment}
          onSave={rate}
          onClose={() => setCommenting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs },
});
