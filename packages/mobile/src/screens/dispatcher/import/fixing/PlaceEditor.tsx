// A row's address, the other places that it may mean, and its pin on a map.
import { t, type GeocodeResult } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useController, type Control } from 'react-hook-form';
import { addressOf } from '../../../../components/address/addressValue';
import PinMemory from '../../../../components/address/PinMemory';
import PinnedAddressField from '../../../../components/address/PinnedAddressField';
import { Card, ListRow } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import type { CheckedRow, RowForm } from './rowForm';

interface PlaceEditorProps {
  control: Control<RowForm, unknown, CheckedRow>;
  matches: GeocodeResult[];
}

const MAX_MATCHES = 3;

export default function PlaceEditor({ control, matches }: PlaceEditorProps) {
  const wide = useWide();
  const { value: place, onChange } = useController({
    control,
    name: 'place',
  }).field;
  return (
    <>
      <PinnedAddressField
        control={control}
        name="place"
        label={t('Address')}
        mapHeight={wide ? 340 : undefined}
      />
      <PinMemory value={place} />
      {matches.length > 1 && (
        <Card rows>
          {matches.slice(0, MAX_MATCHES).map((match, index) => (
            <ListRow
              key={index}
              icon={MapPin}
              title={match.label}
              selected={
                match.lat === place.pin?.lat && match.lng === place.pin.lng
              }
              onPress={() => onChange(addressOf(match))}
            />
          ))}
        </Card>
      )}
    </>
  );
}
