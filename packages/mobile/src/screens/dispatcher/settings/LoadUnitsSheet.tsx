// Names what the organisation's loads count, and the unit of its weights.
import { organisationSettingsSchema } from '@vanward/shared';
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
    <SaveSheet title="Load units" saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="loadUnit"
        label="Loads are counted in"
        placeholder="crates, parcels, pallets…"
        hint="A task’s load and a van’s capacity are shown with this word."
        autoCapitalize="none"
        autoFocus
      />
      <TextField
        control={control}
        name="weightUnit"
        label="Weights are in"
        hint="Such as kg or lb. Changing it converts no weight that is already entered."
        autoCapitalize="none"
      />
    </SaveSheet>
  );
}
