// Changes the number on which clients ring the firm.
import { organisationSettingsSchema, t } from '@vanward/shared';
import { SaveSheet, TextField } from '../../../../components/forms';
import { useSettingsForm } from '../useSettingsForm';

interface PhoneSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ phone: true });

export default function PhoneSheet({ onClose }: PhoneSheetProps) {
  const { control, ...saving } = useSettingsForm(schema, onClose);
  return (
    <SaveSheet title={t('Phone number')} saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="phone"
        label={t('The number that clients ring')}
        inputMode="tel"
        nullable
        autoFocus
      />
    </SaveSheet>
  );
}
