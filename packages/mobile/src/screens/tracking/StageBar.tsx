// The stages of a task side by side, filled as far as it has got.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface StageBarProps {
  stages: string[];
  reached: number;
  tone: Tone;
}

export default function StageBar({ stages, reached, tone }: StageBarProps) {
  const { colours, tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={stages.length - 1}
      aria-valuenow={reached}
      aria-valuetext={stages[reached]}
      style={styles.bar}
    >
      {stages.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View
            style={[
              styles.track,
              {
                backgroundColor:
                  index > reached ? colours.divider : tones[tone].text,
              },
            ]}
          />
          <AppText
            variant="detail"
            weight={index === reached ? 600 : 400}
            tone={index === reached ? undefined : 'neutral'}
          >
            {stage}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: space.m,
  },
  stage: { flexGrow: 1, minWidth: '23%', gap: space.s },
  track: { height: 6, borderRadius: radius.round },
});
