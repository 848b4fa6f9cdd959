// The map of the task's pin, and how to use it.
import { t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PinMap from '../../../../components/address/PinMap';
import { AppText } from '../../../../components/ui';
import type { MapPin } from '../../../../device/types';
import { useWide } from '../../../../hooks/useWide';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { PLACE_NAMES, type Half, type TaskControl } from '../form/taskForm';

interface PlaceMapProps {
  control: TaskControl;
  half?: Half;
  /** The job's other end. */
  other?: MapPin | null;
  /** Floats over the map. */
  children?: ReactNode;
}

export default function PlaceMap({
  control,
  half = 'drop',
  other,
  children,
}: PlaceMapProps) {
  const { colours } = useTheme();
  const { value, onChange } = {
    pickup: useController({ control, name: PLACE_NAMES.pickup }),
    drop: useController({ control, name: PLACE_NAMES.drop }),
  }[half].field;
  return (
    <View
      style={[
        useWide() ? styles.pane : styles.inline,
        { borderColor: colours.divider },
      ]}
    >
      <PinMap
        pin={value.pin}
        other={other}
        onChange={pin => onChange({ ...value, pin })}
      />
      {children}
      <AppText
        variant="detail"
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={[styles.hint, { backgroundColor: colours.card }]}
      >
        {value.pin
          ? t('Drag the pin to correct it')
          : t('Type an address, or press the map')}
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
