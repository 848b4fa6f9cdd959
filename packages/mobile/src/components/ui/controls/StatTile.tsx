// A figure above its name. Given `onPress` it is a button, and with `selected` a filter.
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../../theme/textScale';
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

/** Holds the longest word of a label. */
const LEAST_WIDTH = 72;

export default function StatTile({
  label,
  value,
  detail,
  tone,
  selected,
  onPress,
}: StatTileProps) {
  const { colours } = useTheme();
  const fill = selected ? colours.selected : colours.inset;
  const tile = [styles.tile, { flexBasis: LEAST_WIDTH * useTextScale() }];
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
      <View accessible style={[tile, { backgroundColor: fill }]}>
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
      style={[tile, selected && { borderColor: colours.link }]}
    >
      {content}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 'auto',
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
