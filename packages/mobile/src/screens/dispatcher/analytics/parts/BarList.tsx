// Figures as bars to compare, each of which opens its tasks.
import { formatCount } from '@vanward/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, PressArea, SplitLine } from '../../../../components/ui';
import { radius, space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { formatShare, shareOf } from '../figureWords';

interface Bar {
  label: string;
  length: number;
  value: string;
  detail?: string;
  leading?: ReactNode;
  /** Drawn in grey, as what the others are held against. */
  quiet?: boolean;
  onPress: () => void;
}

/** The length and value of a bar for some of all the visits. */
export const partOf = (visits: number, all: number) => ({
  length: visits,
  value: [formatCount(visits), formatShare(shareOf(visits, all))].join(' · '),
});

export default function BarList({ bars }: { bars: readonly Bar[] }) {
  const { colours } = useTheme();
  const longest = Math.max(...bars.map(bar => bar.length)) || 1;
  return (
    <View>
      {bars.map(
        ({ label, length, value, detail, leading, quiet, onPress }, index) => (
          <PressArea
            key={index}
            aria-label={[label, value, detail].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.row}
          >
            {leading}
            <View style={styles.body}>
              <SplitLine>
                <AppText variant="row">{label}</AppText>
                <AppText tabular>{value}</AppText>
              </SplitLine>
              <View style={[styles.track, { backgroundColor: colours.inset }]}>
                <View
                  style={[
                    styles.track,
                    {
                      width: `${(100 * length) / longest}%`,
                      backgroundColor: quiet ? colours.icon : colours.link,
                    },
                  ]}
                />
              </View>
              {!!detail && (
                <AppText variant="detail" tone="neutral">
                  {detail}
                </AppText>
              )}
            </View>
          </PressArea>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    marginHorizontal: -space.s,
    padding: space.s,
    borderRadius: radius.small,
  },
  body: { flex: 1, gap: space.xs },
  track: { height: 6, borderRadius: radius.round },
});
