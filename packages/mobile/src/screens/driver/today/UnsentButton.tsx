// Shows at all times whether any work is still on this device, and opens the list of it.
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { AppIcon, AppText, PressArea } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';
import {
  selectStrandedPointCount,
  selectUnsentWork,
} from '../../../store/outbox/outboxSelectors';
import { radius, shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface UnsentButtonProps {
  onPress: () => void;
}

export default function UnsentButton({ onPress }: UnsentButtonProps) {
  const { colours } = useTheme();
  // The trail counts as one, as it is one row of the list.
  const count = useAppSelector(
    state =>
      selectUnsentWork(state).length +
      Math.sign(selectStrandedPointCount(state))
  );
  const tone = count > 0 ? 'progress' : 'success';
  return (
    <PressArea
      fill={colours.card}
      aria-haspopup="dialog"
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon icon={count > 0 ? CloudUpload : CloudCheck} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {count > 0 ? `${count} unsent` : 'All sent'}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radius.card,
    ...shadows.floating,
  },
});
