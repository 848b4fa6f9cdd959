// Hands a stop to the device's maps app.
import { t, type Point } from '@vanward/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { Button, useToast } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';

interface NavigateButtonProps {
  to: Point;
}

export default function NavigateButton({
  to: { lat, lng },
}: NavigateButtonProps) {
  const { links } = useDevice();
  const toast = useToast();
  const handlePress = async () => {
    if (!(await links.navigate({ lat, lng })))
      toast({
        tone: 'trouble',
        message: t('No maps app could be opened on this device'),
      });
  };
  return (
    <Button
      large
      variant="tinted"
      icon={Navigation}
      label={t('Navigate')}
      onPress={handlePress}
    />
  );
}
