// Offers the address nearest to a pin that was placed by hand.
import { geocodeApi, t } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { Banner } from '../ui';
import type { AddressValue } from './addressValue';

interface NearestAddressProps {
  value: AddressValue;
  onChange: (value: AddressValue) => void;
}

export default function NearestAddress({
  value: { text, pin },
  onChange,
}: NearestAddressProps) {
  const byHand = pin?.source === 'manual';
  const { data } = useApiQuery(
    geocodeApi.reverse,
    byHand ? { body: { lat: pin.lat, lng: pin.lng } } : null
  );
  const nearest = byHand && data?.result?.label;
  if (!nearest || nearest === text) return null;
  return (
    <Banner
      icon={MapPin}
      message={nearest}
      detail={t('The address nearest to the pin')}
      action={{
        label: t('Use it', { context: 'address' }),
        onPress: () => onChange({ text: nearest, pin }),
      }}
    />
  );
}
