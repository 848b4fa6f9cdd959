// The day's figures before and after the plan.
import { t, type PlanTotals, type Proposal } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { radius, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { measuresIn } from './planWords';

interface ComparisonTableProps {
  proposal: Proposal;
}

function toneOf(key: keyof PlanTotals, { before, after }: Proposal) {
  if (key === 'stopCount') return undefined;
  if (after[key] < before[key]) return 'success';
  return key.startsWith('late') && after[key] > 0 ? 'trouble' : undefined;
}

export default function ComparisonTable({ proposal }: ComparisonTableProps) {
  const { colours } = useTheme();
  const { distanceUnit } = useOrganisation();
  const { before, after, estimated } = proposal;
  const measures = measuresIn(distanceUnit).filter(
    ({ key }) => key !== 'lateS' || before.lateS + after.lateS > 0
  );
  return (
    <View style={[styles.table, { backgroundColor: colours.inset }]}>
      <View role="table" aria-label={t('Before and after')} style={styles.rows}>
        <View role="row" style={styles.row}>
          {[
            t('Whole day'),
            t('Before', { context: 'the plan' }),
            t('After', { context: 'the plan' }),
          ].map((heading, column) => (
            <AppText
              key={column}
              role="columnheader"
              maxFontSizeMultiplier={TIGHT_GROWTH}
              variant="detail"
              tone="neutral"
              style={column === 0 ? styles.name : styles.figure}
            >
              {heading}
            </AppText>
          ))}
        </View>
        {measures.map(({ key, label, format }) => (
          <View key={key} role="row" style={styles.row}>
            <AppText
              role="rowheader"
              maxFontSizeMultiplier={TIGHT_GROWTH}
              variant="row"
              style={styles.name}
            >
              {label}
            </AppText>
            <AppText
              role="cell"
              maxFontSizeMultiplier={TIGHT_GROWTH}
              tone="neutral"
              tabular
              style={styles.figure}
            >
              {format(before[key])}
            </AppText>
            <AppText
              role="cell"
              maxFontSizeMultiplier={TIGHT_GROWTH}
              weight={600}
              tone={toneOf(key, proposal)}
              tabular
              style={styles.figure}
            >
              {format(after[key])}
            </AppText>
          </View>
        ))}
      </View>
      {estimated && (
        <AppText variant="detail" tone="neutral">
          {t(
            'These are straight-line estimates, because the map does not cover these stops.'
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
  },
  rows: { gap: 6 },
  row: { flexDirection: 'row', gap: space.s },
  name: { flex: 1.3 },
  figure: { flex: 1, textAlign: 'right' },
});
