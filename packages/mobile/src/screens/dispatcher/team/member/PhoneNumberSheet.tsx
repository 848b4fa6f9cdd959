// Edits the number on which dispatch rings a driver.
import { driverDetailsSchema, t } from '@vanward/shared';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { useMemberUpdate, type DriverSheetProps } from '../useMemberUpdate';

const schema = driverDetailsSchema.pick({ phone: true });

export default function PhoneNumberSheet({
  driver,
  onClose,
}: DriverSheetProps) {
  const update = useMemberUpdate(driver);
  const saving = useZodForm(
    schema,
    { phone: driver.phone },
    (_values, changes) => update(changes).then(onClose)
  );
  return (
    <SaveSheet
      title={t('Phone number')}
      subtitle={driver.name}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        nullable
        control={saving.control}
        name="phone"
        label={t('Number', { context: 'phone number' })}
        inputMode="tel"
        hint={t(
          'Dispatchers can ring it from the driver’s route. Clients never see it.'
        )}
        autoFocus
      />
    </SaveSheet>
  );
}
