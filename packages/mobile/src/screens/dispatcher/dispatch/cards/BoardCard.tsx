// What a card about the board holds: a title, the way to close it, and the rest.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../../components/ui';
import { space } from '../../../../theme/tokens';

interface BoardCardProps {
  /** Names it for screen readers. */
  label: string;
  title: string;
  detail?: string;
  onClose: () => void;
  children: ReactNode;
}

export default function BoardCard({
  label,
  title,
  detail,
  onClose,
  children,
}: BoardCardProps) {
  return (
    <View role="region" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        <View role="status" style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {!!detail && (
            <AppText tone="neutral" numberOfLines={2}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  header: { flexDirection: 'row' },
  words: { flex: 1 },
  close: { marginTop: -10, marginRight: -10, marginBottom: -space.m },
});
