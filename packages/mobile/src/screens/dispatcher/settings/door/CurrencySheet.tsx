// Chooses the currency in which drivers collect money.
import { CURRENCIES, organisationSettingsSchema } from '@vanward/shared';
import { SaveSheet, SelectField } from '../../../../components/forms';
import { useSettingsForm } from '../useSettingsForm';

interface CurrencySheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ currency: true });
const OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export default function CurrencySheet({ onClose }: CurrencySheetProps) {
  const { control, ...saving } = useSettingsForm(schema, onClose);
  return (
    <SaveSheet title="Currency" saving={saving} onClose={onClose}>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={OPTIONS}
        hint="Amounts that you already have keep their figures. Nothing is converted."
      />
    </SaveSheet>
  );
}
