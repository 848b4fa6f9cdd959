// A form's address with its pin on a map, for a sheet.
import { t } from '@vanward/shared';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useField, type FieldProps } from '../forms';
import AddressField from './AddressField';
import type { AddressValue } from './addressValue';
import PinMap from './PinMap';

interface PinnedAddressFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  mapHeight?: number;
}

export default function PinnedAddressField<Values extends FieldValues, Output>({
  mapHeight = 220,
  ...field
}: PinnedAddressFieldProps<Values, Output>) {
  const { ref, value, onChange, frame } = useField(field);
  const place = value as AddressValue;
  return (
    <>
      <AddressField
        {...frame}
        ref={ref}
        hint={
          field.hint ??
          (place.pin ? t('Drag the pin if it is not at the door.') : undefined)
        }
        fallback={t('Check the spelling, or place the pin on the map.')}
        value={place}
        onChange={onChange}
      />
      <View style={[styles.map, { height: mapHeight }]}>
        <PinMap pin={place.pin} onChange={pin => onChange({ ...place, pin })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card },
});
