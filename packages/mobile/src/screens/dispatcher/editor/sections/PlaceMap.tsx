// The map of the task's pin, and how to use it.
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PinMap from '../../../../components/address/PinMap';
import { AppText } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { TaskControl } from '../form/taskForm';

interface PlaceMapProps {
  control: TaskControl;
}

export default function PlaceMap({ control }: PlaceMapProps) {
  const { colours } = useTheme();
  const { value, onChange } = useController({ control, name: 'place' }).field;
  return (
    <View
      style={[
        useWide() ? styles.pane : styles.inline,
        { borderColor: colours.divider },
      ]}
    >
      <PinMap pin={value.pin} onChange={pin => onChange({ ...value, pin })} />
      <AppText
        variant="detail"
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={[styles.hint, { backgroundColor: colours.card }]}
      >
        {value.pin
          ? 'Drag the pin to correct it'
          : 'Type an address, or press the map'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  inline: {
    height: 240,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  hint: {
    ...shadows.floating,
    position: 'absolute',
    bottom: space.xxl,
    alignSelf: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
