// A dashboard card's icon, name and figure.
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, type IconShape } from '../../../components/ui';
import type { Tone } from '../../../theme/themes';
import { space } from '../../../theme/tokens';

export interface FigureHeadingProps {
  label: string;
  value: string;
  detail: string;
  icon: IconShape;
  tone: Tone;
}

export default function FigureHeading({
  label,
  value,
  detail,
  icon,
  tone,
}: FigureHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="label" tone="neutral" level={2}>
          {label}
        </AppText>
        <AppText variant="display" tabular>
          {value}
        </AppText>
        <AppText variant="detail" tone="neutral">
          {detail}
        </AppText>
      </View>
      <IconTile icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
});
