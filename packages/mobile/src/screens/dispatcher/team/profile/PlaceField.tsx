// A form's field for a place, found by its address.
import type { FieldValues } from 'react-hook-form';
import AddressField from '../../../../components/address/AddressField';
import { useField, type FieldProps } from '../../../../components/forms';

export default function PlaceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
) {
  const { ref, value, onChange, frame } = useField(props);
  return (
    <AddressField ref={ref} value={value} onChange={onChange} {...frame} />
  );
}
