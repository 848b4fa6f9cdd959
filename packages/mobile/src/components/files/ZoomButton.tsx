// The button that enlarges a page or picture, for a driver with one hand free.
import { t } from '@vanward/shared';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui';

interface ZoomButtonProps {
  scale: number;
  onChange: (scale: number) => void;
}

const ENLARGED = 2.5;

export default function ZoomButton({ scale, onChange }: ZoomButtonProps) {
  const zoomed = scale > 1;
  return (
    <IconButton
      variant="floating"
      icon={zoomed ? ZoomOut : ZoomIn}
      label={zoomed ? t('Zoom out') : t('Zoom in')}
      onPress={() => onChange(zoomed ? 1 : ENLARGED)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.l, bottom: space.l },
});
