// A closable card that floats over the map on a desk, and sits below the list on a phone.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, IconButton } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { shadows, space, TARGET } from '../../../../theme/tokens';

interface BoardCardProps {
  /** Names it for screen readers. */
  label: string;
  title: string;
  detail?: string;
  onClose: () => void;
  children: ReactNode;
}

const BESIDE_BUTTONS_FROM = 1210;

export default function BoardCard({
  label,
  title,
  detail,
  onClose,
  children,
}: BoardCardProps) {
  const wide = useWide();
  const { width } = useWindowDimensions();
  const Surface = wide ? Card : View;
  return (
    <Surface
      role="region"
      aria-label={label}
      style={
        wide
          ? [
              styles.floating,
              width < BESIDE_BUTTONS_FROM && styles.belowButtons,
            ]
          : styles.docked
      }
    >
      <View style={styles.header}>
        <View role="status" style={styles.words}>
          <AppText variant="heading" numberOfLines={wide ? 3 : 1}>
            {title}
          </AppText>
          {!!detail && (
            <AppText tone="neutral" numberOfLines={wide ? 4 : 2}>
              {detail}
            </AppText>
          )}
        </View>
        <IconButton
          icon={X}
          label={`Close ${label.toLowerCase()}`}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  floating: {
    ...shadows.floating,
    position: 'absolute',
    top: space.m,
    left: space.m,
    width: 340,
  },
  belowButtons: { marginTop: TARGET + space.m },
  docked: { gap: space.s },
  header: { flexDirection: 'row' },
  words: { flex: 1 },
  close: { marginTop: -10, marginRight: -10, marginBottom: -space.m },
});
