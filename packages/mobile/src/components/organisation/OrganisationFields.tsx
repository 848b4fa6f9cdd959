// The fields for an organisation's name, time zone and unit.
import { perLocale, t, type organisationDraftSchema } from '@vanward/shared';
import { rawTimeZones } from '@vvo/tzdb';
import { useWatch, type Control, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { SelectField, TextField } from '../forms';

interface OrganisationFieldsProps<Values extends Draft, Output> {
  control: Control<Values, unknown, Output>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

type Draft = z.input<typeof organisationDraftSchema>;

export const unitNames = () => ({ km: t('Kilometres'), mi: t('Miles') });
const unitOptions = () =>
  Object.entries(unitNames()).map(([value, label]) => ({
    value,
    label,
  }));

const zoneName = (zone: string) => zone.replaceAll('_', ' ');

const allZones = perLocale(locale => {
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  return rawTimeZones
    .map(({ name, countryCode, mainCities }) => ({
      value: name,
      label: zoneName(name),
      detail: [countries.of(countryCode), mainCities.join(', ')]
        .filter(Boolean)
        .join(' · '),
    }))
    .sort((a, b) => (a.value < b.value ? -1 : 1));
});

/** The chosen zone comes first, even one that goes by an older name. */
const zonesFrom = (chosen: string) => [
  allZones().find(({ value }) => value === chosen) ?? {
    value: chosen,
    label: zoneName(chosen),
  },
  ...allZones().filter(({ value }) => value !== chosen),
];

export default function OrganisationFields<Values extends Draft, Output>({
  control,
  autoFocus,
  onSubmit,
}: OrganisationFieldsProps<Values, Output>) {
  const field = (name: keyof Draft) => ({
    control,
    name: name as Path<Values>,
  });
  const zone = String(useWatch(field('timezone')));
  return (
    <>
      <TextField
        {...field('name')}
        label={t('Organisation name')}
        autoComplete="organization"
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <SelectField
        {...field('timezone')}
        label={t('Time zone')}
        hint={t('Every date and time is shown in this zone, on every device.')}
        options={zonesFrom(zone)}
      />
      <SelectField
        {...field('distanceUnit')}
        pills
        label={t('Distance unit')}
        options={unitOptions()}
      />
    </>
  );
}
