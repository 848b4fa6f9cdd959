// A form's field for a place: one of the depots, or any address.
import { t } from '@vanward/shared';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import AddressField from '../../../../components/address/AddressField';
import { asTyped } from '../../../../components/address/addressValue';
import { useField, type FieldProps } from '../../../../components/forms';
import { PillGroup } from '../../../../components/ui';
import { depotAt } from '../../../../helpers/depots';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';

export default function PlaceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
) {
  const { depots } = useOrganisation();
  const { ref, value, onChange, frame } = useField(props);
  return (
    <>
      <AddressField ref={ref} value={value} onChange={onChange} {...frame} />
      {depots.length > 0 && (
        <View style={{ marginTop: -space.s }}>
          <PillGroup
            label={t('Depots')}
            options={depots.map(({ id, name }) => ({
              value: id,
              label: name,
              icon: Warehouse,
            }))}
            value={depotAt(depots, value.pin)?.id}
            onChange={id =>
              onChange(asTyped(depots.find(depot => depot.id === id)!))
            }
          />
        </View>
      )}
    </>
  );
}
