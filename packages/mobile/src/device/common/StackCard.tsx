// Lets the user choose among the stops at one address.
import { t } from '@vanward/shared';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, IconButton, ListRow } from '../../components/ui';
import { radius, shadows, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PinMark } from './mapMarks';
import type { MapPin } from '../types';

interface StackCardProps {
  pins: readonly MapPin[];
  onChoose: (id: string) => void;
  onClose: () => void;
}

export default function StackCard({ pins, onChoose, onClose }: StackCardProps) {
  const { colours } = useTheme();
  const title = t(
    '{count, plural, one {# stop at this address} other {# stops at this address}}',
    { count: pins.length }
  );
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: colours.card }]}
    >
      <View style={styles.header}>
        <AppText variant="row" weight={600} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={X}
          label={t('Close', { context: 'verb' })}
          onPress={onClose}
        />
      </View>
      <ScrollView>
        {pins.map(pin => (
          <ListRow
            key={pin.id}
            title={pin.title}
            aria-label={pin.title}
            leading={
              <View style={styles.pin}>
                <PinMark {...pin} />
              </View>
            }
            onPress={() => onChoose(pin.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.overlay,
    // Leaves the other corner to a screen's own card.
    alignSelf: 'flex-end',
    flexShrink: 1,
    zIndex: 1,
    width: 320,
    maxWidth: '100%',
    maxHeight: 300,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.l,
  },
  title: { flexShrink: 1 },
  pin: {
    marginTop: -space.l,
    marginBottom: -space.s,
    marginHorizontal: -space.s,
  },
});
