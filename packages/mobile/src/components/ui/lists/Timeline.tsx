// Steps in order, as dots joined by a line.
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../../theme/textScale';
import type { Tone } from '../../../theme/themes';
import { radius, space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import SplitLine from '../content/SplitLine';

export interface TimelineItem {
  key: string;
  title: string;
  detail?: string;
  time: string;
  tone: Tone;
  /** Drawn hollow, as a step that changed nothing. */
  faint?: boolean;
}

interface TimelineProps {
  items: readonly TimelineItem[];
}

const DOT = 10;

export default function Timeline({ items }: TimelineProps) {
  const { colours, tones } = useTheme();
  const paddingTop = (typography.row.lineHeight * useTextScale() - DOT) / 2;
  const line = [styles.line, { backgroundColor: colours.connector }];
  return (
    <View role="list">
      {items.map(({ key, title, detail, time, tone, faint }, index) => {
        const last = index === items.length - 1;
        const ink = faint ? colours.icon : tones[tone].text;
        return (
          <View key={key} role="listitem" style={styles.item}>
            <View style={[styles.track, { paddingTop }]}>
              <View
                style={[
                  styles.dot,
                  { borderColor: ink },
                  !faint && { backgroundColor: ink },
                ]}
              />
              {!last && <View style={line} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <SplitLine>
                <AppText variant="row" tone={faint ? 'neutral' : undefined}>
                  {title}
                </AppText>
                <AppText variant="label" tone="neutral" tabular>
                  {time}
                </AppText>
              </SplitLine>
              {!!detail && (
                <AppText variant="detail" tone="neutral">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.m },
  track: { alignItems: 'center', gap: space.xs },
  dot: { width: DOT, height: DOT, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2, borderRadius: 1 },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.l },
});
