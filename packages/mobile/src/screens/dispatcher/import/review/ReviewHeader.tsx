// Above the rows: what must be answered, how many are ready, and how the sheet is being read.
import { formatCount, t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { Banner, StatRow, StatTile } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { GUTTER, space } from '../../../../theme/tokens';
import { onlyPinInDoubt, type Standing } from '../session/rowStanding';
import type { Review } from '../session/useImport';
import DateQuestion from './DateQuestion';
import DayCounts from './DayCounts';
import ReferenceQuestion from './ReferenceQuestion';
import SheetChoices from './SheetChoices';
import { standingLabels, STANDING_TONES } from './standingLooks';

interface ReviewHeaderProps {
  review: Review;
  filter: Standing | null;
  onFilter: (filter: Standing | null) => void;
  onColumns: () => void;
}

export default function ReviewHeader({
  review,
  filter,
  onFilter,
  onColumns,
}: ReviewHeaderProps) {
  const wide = useWide();
  const { groups, preview } = review;
  const doubted = groups.held.filter(onlyPinInDoubt);
  // A fourth tile is there only while both kinds of finished row are.
  const finished = (['imported', 'untouched'] as const).filter(
    standing => groups[standing].length > 0
  );
  const tiles: Standing[] = [
    'ready',
    'held',
    ...(finished.length > 0 ? finished : ['imported' as const]),
  ];
  return (
    <View style={[styles.header, wide && styles.roomy]}>
      <DateQuestion review={review} />
      <ReferenceQuestion review={review} />
      <StatRow>
        {tiles.map(standing => {
          const count = groups[standing].length;
          return (
            <StatTile
              key={standing}
              label={standingLabels()[standing]}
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
      <DayCounts review={review} />
      <SheetChoices review={review} onColumns={onColumns} />
      {preview.notices.map(notice => (
        <Banner key={notice} tone="neutral" message={notice} />
      ))}
      {doubted.length > 1 && !review.progressId && (
        <Banner
          tone="progress"
          message={t(
            '{count, plural, one {# pin may be out of place} other {# pins may be out of place}}',
            { count: doubted.length }
          )}
          action={{
            label: t('Accept all'),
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
