// How far some long work has got, with what it is doing.
import { formatPercent } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';

interface ProgressBarProps {
  stage: string;
  /** From 0 to 1. */
  share: number;
}

export default function ProgressBar({ stage, share }: ProgressBarProps) {
  const { colours } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.words}>
        <AppText variant="row" style={styles.stage}>
          {stage}
        </AppText>
        <AppText tone="neutral" tabular>
          {formatPercent(share)}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colours.divider }]}>
        <View
          style={[
            styles.track,
            { width: `${percent}%`, backgroundColor: colours.link },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: space.s },
  words: { flexDirection: 'row', gap: space.m },
  stage: { flex: 1 },
  track: { height: 6, borderRadius: radius.round },
});
