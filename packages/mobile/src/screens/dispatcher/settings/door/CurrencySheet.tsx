// Chooses the currency in which drivers collect money.
import { CURRENCIES, organisationSettingsSchema } from '@vanward/shared';
import {
  SaveSheet,
  SelectField,
  useZodForm,
} from '../../../../components/forms';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface CurrencySheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ currency: true });
const OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export default function CurrencySheet({ onClose }: CurrencySheetProps) {
  const update = useOrganisationUpdate();
  const { control, ...saving } = useZodForm(
    schema,
    useOrganisation(),
    (_values, changes) => update(changes).then(onClose)
  );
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
