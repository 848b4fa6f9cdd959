// Rings someone. Where their phone field holds several numbers, it asks which.
import { phoneNumbersIn, t } from '@vanward/shared';
import Phone from 'lucide-react-native/icons/phone';
import { useDevice } from '../../device/DeviceProvider';
import { Button, IconButton, MenuButton, useToast } from '../ui';

interface CallButtonProps {
  phone: string;
  /** What a screen reader says of the bare icon. */
  label?: string;
  showLabel?: boolean;
}

export default function CallButton({
  phone,
  label: iconLabel = t('Call the client'),
  showLabel,
}: CallButtonProps) {
  const { links } = useDevice();
  const toast = useToast();
  const calls = phoneNumbersIn(phone).map(({ label, dialled }) => ({
    label,
    async onPress() {
      if (!(await links.call(dialled)))
        toast({ tone: 'trouble', message: t('This device cannot make calls') });
    },
  }));
  const look = showLabel
    ? ({
        icon: Phone,
        label: t('Call', { context: 'verb' }),
        variant: 'tinted',
      } as const)
    : ({ icon: Phone, label: iconLabel, variant: 'plain' } as const);
  const Trigger = showLabel ? Button : IconButton;

  if (calls.length > 1)
    return <MenuButton {...look} showLabel={showLabel} items={calls} />;
  return calls[0] && <Trigger {...look} onPress={calls[0].onPress} />;
}
