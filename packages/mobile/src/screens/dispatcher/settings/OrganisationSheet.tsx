// Changes the organisation's name, zone, unit and clients' language.
import { formatClockTime, organisationDraftSchema, t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { SaveSheet, SelectField, useZodForm } from '../../../components/forms';
import OrganisationFields from '../../../components/organisation/OrganisationFields';
import { Banner } from '../../../components/ui';
import { localeOptions } from '../../../helpers/words/localeOptions';
import { zoneCity } from '../../../helpers/words/zoneCity';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface OrganisationSheetProps {
  onClose: () => void;
}

export default function OrganisationSheet({ onClose }: OrganisationSheetProps) {
  const update = useOrganisationUpdate();
  const organisation = useOrganisation();
  const { control, ...saving } = useZodForm(
    organisationDraftSchema,
    organisation,
    (_values, changes) => update(changes).then(onClose)
  );
  const timezone = useWatch({ control, name: 'timezone' });
  return (
    <SaveSheet title={t('Organisation')} saving={saving} onClose={onClose}>
      <OrganisationFields control={control} onSubmit={saving.submit} />
      {timezone !== organisation.timezone && (
        <Banner
          tone="progress"
          message={t('Open tasks keep their clock times')}
          detail={t(
            'A window at {time} becomes {time} in {city}. Work that is finished is shown in the new zone.',
            { time: formatClockTime('09:00'), city: zoneCity(timezone) }
          )}
        />
      )}
      <SelectField
        control={control}
        name="locale"
        label={t('Clients’ language')}
        hint={t(
          'For their messages and tracking page. Each member chooses their own.'
        )}
        options={localeOptions(
          t(
            'Messages are in English, and the tracking page follows each client’s browser'
          )
        )}
      />
    </SaveSheet>
  );
}
