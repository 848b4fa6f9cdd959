// Chooses the currency in which drivers collect money.
import {
  CURRENCIES,
  languageOf,
  organisationSettingsSchema,
  perLocale,
  t,
} from '@vanward/shared';
import { SaveSheet, SelectField } from '../../../../components/forms';
import { useSettingsForm } from '../useSettingsForm';

interface CurrencySheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ currency: true });

/** The standard's own names are English. */
const currencyOptions = perLocale(locale => {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  return CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${languageOf(locale) === 'en' ? name : names.of(code)}`,
  }));
});

export default function CurrencySheet({ onClose }: CurrencySheetProps) {
  const { control, ...saving } = useSettingsForm(schema, onClose);
  return (
    <SaveSheet title={t('Currency')} saving={saving} onClose={onClose}>
      <SelectField
        control={control}
        name="currency"
        label={t('Currency')}
        options={currencyOptions()}
        hint={t(
          'Amounts that you already have keep their figures. Nothing is converted.'
        )}
      />
    </SaveSheet>
  );
}
