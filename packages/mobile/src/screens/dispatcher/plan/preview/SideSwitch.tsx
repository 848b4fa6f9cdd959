// Flips the map between the routes as they are and as planned.
import { t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { PillGroup } from '../../../../components/ui';
import { radius, shadows } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Viewpoint } from './useViewpoint';

interface SideSwitchProps {
  side: Viewpoint['side'];
  onChange: Viewpoint['showSide'];
}

const sideOptions = () =>
  [
    { value: 'before', label: t('Before', { context: 'the plan' }) },
    { value: 'after', label: t('After', { context: 'the plan' }) },
  ] as const;

export default function SideSwitch({ side, onChange }: SideSwitchProps) {
  const { colours } = useTheme();
  return (
    <View style={[styles.tray, { backgroundColor: colours.card }]}>
      <PillGroup
        label={t('Routes on the map')}
        options={sideOptions()}
        value={side}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    ...shadows.floating,
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
});
