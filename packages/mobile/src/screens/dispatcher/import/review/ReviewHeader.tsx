// Above the rows: what must be answered, how many are ready, and how the sheet is being read.
import { countOf, formatCount } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { Banner, StatRow, StatTile } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { GUTTER, space } from '../../../../theme/tokens';
import { onlyPinInDoubt, type Standing } from '../session/rowStanding';
import type { Review } from '../session/useImport';
import DateQuestion from './DateQuestion';
import SheetChoices from './SheetChoices';
import { STANDING_LABELS, STANDING_TONES } from './standingLooks';

interface ReviewHeaderProps {
  review: Review;
  filter: Standing | null;
  onFilter: (filter: Standing | null) => void;
}

export default function ReviewHeader({
  review,
  filter,
  onFilter,
}: ReviewHeaderProps) {
  const wide = useWide();
  const { groups, preview } = review;
  const doubted = groups.held.filter(onlyPinInDoubt);
  return (
    <View style={[styles.header, wide && styles.roomy]}>
      <DateQuestion review={review} />
      <StatRow>
        {(['ready', 'held', 'done'] as const).map(standing => {
          const count = groups[standing].length;
          return (
            <StatTile
              key={standing}
              label={STANDING_LABELS[standing]}
              value={formatCount(count)}
              tone={count ? STANDING_TONES[standing] : 'neutral'}
              selected={filter === standing}
              onPress={
                count
                  ? () => onFilter(filter === standing ? null : standing)
                  : undefined
              }
            />
          );
        })}
      </StatRow>
      <SheetChoices review={review} />
      {preview.notices.map(notice => (
        <Banner key={notice} tone="neutral" message={notice} />
      ))}
      {doubted.length > 1 && !review.progressId && (
        <Banner
          tone="progress"
          message={`${countOf(doubted.length, 'pin')} may be out of place`}
          action={{
            label: 'Accept all',
            onPress: () => review.acceptPins(doubted),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingHorizontal: GUTTER, paddingBottom: space.l },
  roomy: { paddingTop: space.l },
});
