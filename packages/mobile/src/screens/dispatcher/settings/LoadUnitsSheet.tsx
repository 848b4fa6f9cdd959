// Names what the organisation's loads count, and the unit of its weights.
import { organisationSettingsSchema, t } from '@vanward/shared';
import { SaveSheet, TextField } from '../../../components/forms';
import { useSettingsForm } from './useSettingsForm';

interface LoadUnitsSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({
  loadUnit: true,
  weightUnit: true,
});

export default function LoadUnitsSheet({ onClose }: LoadUnitsSheetProps) {
  const { control, ...saving } = useSettingsForm(schema, onClose);
  return (
    <SaveSheet title={t('Load units')} saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="loadUnit"
        label={t('Loads are counted in')}
        placeholder={t('crates, parcels, pallets…')}
        hint={t('A task’s load and a van’s capacity are shown with this word.')}
        autoCapitalize="none"
        autoFocus
      />
      <TextField
        control={control}
        name="weightUnit"
        label={t('Weights are in')}
        hint={t(
          'Such as kg or lb. Changing it converts no weight that is already entered.'
        )}
        autoCapitalize="none"
      />
    </SaveSheet>
  );
}
