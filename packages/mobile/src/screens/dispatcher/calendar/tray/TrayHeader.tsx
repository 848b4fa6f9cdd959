// The tray's title and count. Given an action, the whole of it can be pressed.
import { formatCount } from '@vanward/shared';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Badge,
  PressArea,
  type UiAction,
} from '../../../../components/ui';
import { space, TIGHT_GROWTH } from '../../../../theme/tokens';

interface TrayHeaderProps {
  ref: Ref<View>;
  title: string;
  count: number;
  action?: Required<UiAction>;
}

export default function TrayHeader({
  ref,
  title,
  count,
  action,
}: TrayHeaderProps) {
  const words = (
    <View style={styles.words}>
      <AppText
        variant="heading"
        level={2}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={styles.title}
      >
        {title}
      </AppText>
      <View>
        <Badge label={formatCount(count)} />
      </View>
    </View>
  );
  if (!action) return <View style={styles.header}>{words}</View>;

  return (
    <PressArea
      ref={ref}
      aria-label={action.label}
      onPress={action.onPress}
      style={styles.header}
    >
      {words}
      <AppIcon icon={action.icon} />
    </PressArea>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 55,
    paddingHorizontal: space.l,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flexShrink: 1 },
});
