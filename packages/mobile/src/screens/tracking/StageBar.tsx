// The stages of a task side by side, filled as far as it has got.
import { t } from '@vanward/shared';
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

/** Four stages must fit across a small phone, and the headline says the same in full size. */
const MOST_GROWTH = 1.1;

export default function StageBar({ stages, reached, tone }: StageBarProps) {
  const { colours, tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('Progress')}
      aria-valuemin={0}
      aria-valuemax={stages.length - 1}
      aria-valuenow={reached}
      aria-valuetext={stages[reached]}
      style={styles.bar}
    >
      {stages.map((stage, index) => (
        <View key={index} style={styles.stage}>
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
            maxFontSizeMultiplier={MOST_GROWTH}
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
  bar: { flexDirection: 'row', gap: space.xs },
  // A long name takes room from the short ones.
  stage: { flexGrow: 1, flexShrink: 1, gap: space.s },
  track: { height: 6, borderRadius: radius.round },
});
