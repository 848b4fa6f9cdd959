// What a card about the board holds: a title, the way to close it, and the rest.
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../../components/ui';
import { space, TARGET } from '../../../../theme/tokens';

interface BoardCardProps {
  /** Names it for screen readers. */
  label: string;
  closeLabel: string;
  title: string;
  detail?: string;
  /** Beside the way to close it. */
  menu?: ReactNode;
  /** For a card that offers a choice, which the Tab key would find only after the whole list. */
  takesFocus?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export default function BoardCard({
  label,
  closeLabel,
  title,
  detail,
  menu,
  takesFocus,
  onClose,
  children,
}: BoardCardProps) {
  const card = useRef<View>(null);
  useEffect(() => {
    if (takesFocus) card.current?.focus();
  }, [takesFocus]);
  return (
    <View
      ref={card}
      tabIndex={-1}
      role="region"
      aria-label={label}
      style={styles.card}
    >
      <View>
        <View role="status">
          <AppText
            variant="heading"
            numberOfLines={2}
            style={{ marginRight: menu ? 2 * TARGET : TARGET }}
          >
            {title}
          </AppText>
          {!!detail && (
            <AppText tone="neutral" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.corner}>
          {menu}
          <IconButton icon={X} label={closeLabel} onPress={onClose} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  corner: { position: 'absolute', top: -10, right: -10, flexDirection: 'row' },
});
