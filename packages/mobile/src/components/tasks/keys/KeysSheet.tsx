// A screen's keyboard shortcuts.
import { t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { radius, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText, FormSheet } from '../../ui';

export type Shortcut = [keys: string, effect: string];

interface KeysSheetProps {
  groups: { heading: string; shortcuts: Shortcut[] }[];
  onClose: () => void;
}

export default function KeysSheet({ groups, onClose }: KeysSheetProps) {
  const backgroundColor = useTheme().colours.inset;
  return (
    <FormSheet title={t('Keyboard shortcuts')} width={760} onClose={onClose}>
      <View
        role="group"
        aria-label={t('Shortcuts')}
        tabIndex={0}
        style={styles.groups}
      >
        {groups.map(({ heading, shortcuts }) => (
          <View key={heading} style={styles.group}>
            <AppText variant="section" tone="neutral" level={3}>
              {heading}
            </AppText>
            {shortcuts.map(([keys, effect]) => (
              <View key={keys} style={styles.row}>
                <AppText style={styles.effect}>{effect}</AppText>
                <AppText
                  variant="label"
                  maxFontSizeMultiplier={TIGHT_GROWTH}
                  style={[styles.keys, { backgroundColor }]}
                >
                  {keys}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xxl,
    margin: -space.s,
    padding: space.s,
  },
  group: { flexGrow: 1, flexBasis: 300, gap: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  effect: { flex: 1 },
  keys: {
    maxWidth: '45%',
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.small,
  },
});
