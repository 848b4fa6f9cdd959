// A figure above its name. Given `onPress`, it is also a filter.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/themes';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import PressArea from './PressArea';

interface StatTileProps {
  label: string;
  value: string | number;
  detail?: string;
  tone?: Tone;
  selected?: boolean;
  onPress?: () => void;
}

export default function StatTile({
  label,
  value,
  detail,
  tone,
  selected = false,
  onPress,
}: StatTileProps) {
  const { colours } = useTheme();
  const fill = selected ? colours.selected : colours.inset;
  const content = (
    <>
      <AppText variant="figure" tone={tone} tabular centred>
        {value}
      </AppText>
      <AppText
        variant="detail"
        weight={500}
        tone={selected ? 'info' : 'neutral'}
        centred
      >
        {label}
      </AppText>
      {!!detail && (
        <AppText variant="detail" tone="neutral" centred>
          {detail}
        </AppText>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={[styles.tile, { backgroundColor: fill }]}>
        {content}
      </View>
    );
  }
  return (
    <PressArea
      fill={fill}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.tile, selected && { borderColor: colours.link }]}
    >
      {content}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
