// Steps in order, as dots joined by a line.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/themes';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';

export interface TimelineItem {
  key: string;
  title: string;
  detail?: string | null;
  time?: string;
  tone?: Tone;
  /** Still to come: drawn hollow. */
  pending?: boolean;
  extra?: ReactNode;
}

interface TimelineProps {
  items: readonly TimelineItem[];
}

export default function Timeline({ items }: TimelineProps) {
  const { colours, tones } = useTheme();
  return (
    <View role="list">
      {items.map(
        (
          { key, title, detail, time, tone = 'info', pending, extra },
          index
        ) => {
          const last = index === items.length - 1;
          const ink = pending ? colours.icon : tones[tone].text;
          return (
            <View key={key} role="listitem" style={styles.item}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.dot,
                    { borderColor: ink },
                    !pending && { backgroundColor: ink },
                  ]}
                />
                {!last && (
                  <View
                    style={[
                      styles.line,
                      { backgroundColor: colours.connector },
                    ]}
                  />
                )}
              </View>
              <View style={[styles.words, !last && styles.spaced]}>
                <AppText variant="row" tone={pending ? 'neutral' : undefined}>
                  {title}
                </AppText>
                {!!detail && (
                  <AppText variant="detail" tone="neutral">
                    {detail}
                  </AppText>
                )}
                {extra}
              </View>
              {!!time && (
                <AppText variant="label" tone="neutral" tabular>
                  {time}
                </AppText>
              )}
            </View>
          );
        }
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.m },
  track: { alignItems: 'center', gap: space.xs, paddingTop: 5 },
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2, borderRadius: 1 },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.l },
});
