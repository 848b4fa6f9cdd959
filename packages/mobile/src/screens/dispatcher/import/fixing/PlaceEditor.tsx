// A row's address, the other places that it may mean, and its pin on a map.
import type { GeocodeResult } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AddressField from '../../../../components/address/AddressField';
import {
  addressOf,
  type AddressValue,
} from '../../../../components/address/addressValue';
import PinMap from '../../../../components/address/PinMap';
import PinMemory from '../../../../components/address/PinMemory';
import { useField } from '../../../../components/forms';
import { Card, ListRow } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { radius } from '../../../../theme/tokens';
import type { CheckedRow, RowForm } from './rowForm';

interface PlaceEditorProps {
  control: Control<RowForm, unknown, CheckedRow>;
  matches: GeocodeResult[];
}

const MAX_MATCHES = 3;

export default function PlaceEditor({ control, matches }: PlaceEditorProps) {
  const wide = useWide();
  const { ref, value, onChange, frame } = useField({
    control,
    name: 'place',
    label: 'Address',
  });
  const place = value as AddressValue;
  return (
    <>
      <AddressField
        {...frame}
        ref={ref}
        hint={place.pin ? 'Drag the pin if it is not at the door.' : undefined}
        fallback="Check the spelling, or place the pin on the map."
        value={place}
        onChange={onChange}
      />
      <View style={[styles.map, { height: wide ? 340 : 220 }]}>
        <PinMap pin={place.pin} onChange={pin => onChange({ ...place, pin })} />
      </View>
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

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card },
});
