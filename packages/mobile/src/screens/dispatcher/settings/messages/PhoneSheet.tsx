// Changes the number on which clients ring the firm.
import { organisationSettingsSchema } from '@vanward/shared';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface PhoneSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ phone: true });

export default function PhoneSheet({ onClose }: PhoneSheetProps) {
  const update = useOrganisationUpdate();
  const { control, ...saving } = useZodForm(
    schema,
    useOrganisation(),
    (_values, changes) => update(changes).then(onClose)
  );
  return (
    <SaveSheet title="Phone number" saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="phone"
        label="The number that clients ring"
        inputMode="tel"
        nullable
        autoFocus
      />
    </SaveSheet>
  );
}
