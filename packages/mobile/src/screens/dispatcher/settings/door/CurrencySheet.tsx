// Chooses the currency in which drivers collect money.
import {
  CURRENCIES,
  languageOf,
  organisationSettingsSchema,
  perLocale,
  t,
  type Locale,
} from '@vanward/shared';
import { SaveSheet, SelectField } from '../../../../components/forms';
import { useSettingsForm } from '../useSettingsForm';

interface CurrencySheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ currency: true });
/** Phones have no Intl.DisplayNames, so the name is taken from an amount in words. */
const currencyName = (currency: string, locale: Locale) =>
  (1)
    .toLocaleString(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      maximumSignificantDigits: 1,
    })
    .replace(/^1\s/, '');

/** The standard's own names are English. */
const currencyOptions = perLocale(locale =>
  CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${languageOf(locale) === 'en' ? name : currencyName(code, locale)}`,
  }))
);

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
